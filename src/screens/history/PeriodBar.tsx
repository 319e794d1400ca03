import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {RoundButton} from '../../components/RoundButton';
import {Tappable} from '../../components/Tappable';
import {Words} from '../../components/Words';
import {metrics} from '../../theme/tokens';

interface Props {
  title: string;
  unit: 'month' | 'year';
  isLatest: boolean;
  onStep: (step: 1 | -1) => void;
  onJump: () => void;
}

export function PeriodBar({
  title,
  unit,
  isLatest,
  onStep,
  onJump,
}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <RoundButton
        repeatable
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <View
        collapsable={false}
        role="heading"
        aria-live="polite"
        style={styles.heading}>
        <Tappable
          label={title}
          accessibilityHint={`Choose a ${unit}`}
          onPress={onJump}
          style={styles.jump}>
          <Words centered size={18} weight="bold" wraps>
            {title}
          </Words>
          <Icon name="chevron-down" size={14} color="text" />
        </Tappable>
      </View>
      <RoundButton
        repeatable
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1},
  jump: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 5,
    minHeight: metrics.touch,
  },
});
