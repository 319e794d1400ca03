import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics, type ColorName} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';
import {Words} from './Words';

const TONES = {
  neutral: {ink: 'accent', ground: 'card'},
  tinted: {ink: 'accent', ground: 'tint'},
  good: {ink: 'good', ground: 'goodChip'},
  caution: {ink: 'caution', ground: 'cautionChip'},
} satisfies Record<string, {ink: ColorName; ground: ColorName}>;

export interface ChipProps {
  label: string;
  tone: keyof typeof TONES;
  icon?: IconName;
  testID?: string;
}

export function Chip({label, tone, icon, testID}: ChipProps): ReactElement {
  const {ink, ground} = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View testID={testID} style={[styles.chip, {backgroundColor}]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Words centered size={14} weight="bold" color={ink} wraps>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: metrics.pillRadius,
  },
});
