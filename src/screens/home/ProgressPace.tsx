import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Card} from '../../components/Card';
import {CardTitle} from '../../components/CardTitle';
import {Chip, type ChipProps} from '../../components/Chip';
import {PROGRESS_CHIPS} from '../../components/chips';
import type {MeterColors} from '../../components/Meter';
import {Spread} from '../../components/Spread';
import {Words} from '../../components/Words';
import {useAppSelector} from '../../store/hooks';
import {selectProgress} from '../../store/selectors';
import {PROGRESS_CAPTIONS} from '../../text/guidance';
import {ProgressRow} from './ProgressRow';

const DAY: MeterColors = ['barWithinSoft', 'barWithin'];
const TARGET: MeterColors = ['barWithin', 'accent'];
const OVER_PLAN: MeterColors = ['barOverSoft', 'barOver'];

export function ProgressPace(): ReactElement {
  const {state, dayPercent, targetPercent} = useAppSelector(
    selectProgress,
    shallowEqual,
  );
  // On pace can still be just over the target, which earns no green tick.
  const chip: ChipProps =
    state === 'onPace' && targetPercent > 100
      ? {label: PROGRESS_CHIPS.onPace.label, tone: 'tinted'}
      : PROGRESS_CHIPS[state];
  const caption = PROGRESS_CAPTIONS[state];
  return (
    <Card testID="home-progress" style={styles.card}>
      <Spread>
        <CardTitle>Progress Pace</CardTitle>
        <Spread style={styles.state}>
          {caption !== undefined && (
            <Words size={12} color="muted">
              {caption}
            </Words>
          )}
          <Chip {...chip} />
        </Spread>
      </Spread>
      <ProgressRow label="Day" percent={dayPercent} colors={DAY} />
      <ProgressRow
        label="Target"
        percent={targetPercent}
        colors={state === 'overPlan' ? OVER_PLAN : TARGET}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  state: {flexShrink: 1},
});
