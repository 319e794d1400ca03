import type {IntervalBadge} from '../pace/intervals';
import type {ProgressState} from '../pace/progress';
import type {ChipProps} from './Chip';

export const INTERVAL_CHIPS: Record<IntervalBadge, ChipProps> = {
  longer: {label: 'Longer', tone: 'good', icon: 'arrow-up'},
  equal: {label: 'Equal', tone: 'neutral', icon: 'reorder-two-outline'},
  shorter: {label: 'Shorter', tone: 'caution', icon: 'arrow-down'},
};

export const PROGRESS_CHIPS: Record<ProgressState, ChipProps> = {
  onPace: {label: 'On pace', tone: 'good', icon: 'checkmark'},
  behind: {label: 'Behind', tone: 'good'},
  ahead: {label: 'Ahead', tone: 'tinted'},
  overPlan: {label: 'Ahead', tone: 'caution'},
};
