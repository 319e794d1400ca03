import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {LegendKey} from '../../components/Legend';
import {Tappable} from '../../components/Tappable';
import {Words} from '../../components/Words';
import {isAtTarget} from '../../pace/dayTargets';
import type {DayKind, HistoryDay} from '../../pace/history';
import {describeDay} from '../../text/history';
import {metrics, type ColorName} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

interface Props {
  day: HistoryDay;
  number: number;
  isToday: boolean;
  isNarrow: boolean;
  onPress: () => void;
}

/** What tells the kinds of day apart, besides their colour. */
export const DAY_SYMBOLS: Partial<Record<DayKind, LegendKey>> = {
  over: {icon: 'caret-up', color: 'text', label: 'over target'},
  baseline: {icon: 'pulse', color: 'text', label: 'baseline day'},
  empty: {icon: 'remove', color: 'text', label: 'nothing recorded'},
};

function groundOf(day: HistoryDay): ColorName {
  switch (day.kind) {
    case 'within':
      return isAtTarget(day) ? 'cellAtTarget' : 'cellUnder';
    case 'over':
      return 'cellOver';
    case 'baseline':
      return 'cellBaseline';
    default:
      return 'card';
  }
}

export function CalendarCell({
  day,
  number,
  isToday,
  isNarrow,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const isEmpty = day.kind === 'empty';
  const ground = groundOf(day);
  const edge = isEmpty ? 'track' : ground;
  const look = {
    backgroundColor: colors[ground],
    borderColor: colors[isToday ? 'accent' : edge],
  };
  const cell = [styles.cell, isNarrow && styles.narrow, look];

  if (day.kind === 'uncounted') {
    return (
      <View aria-hidden style={cell}>
        <Words size={12} color="muted">
          {number}
        </Words>
      </View>
    );
  }

  const mark = !isEmpty && DAY_SYMBOLS[day.kind];
  return (
    <Tappable label={describeDay(day)} onPress={onPress} style={cell}>
      <View style={styles.date}>
        <Words size={12}>{number}</Words>
        {mark && <Icon name={mark.icon} size={11} color={mark.color} />}
      </View>
      <Words size={isNarrow ? 14 : 16} weight="bold">
        {isEmpty ? '–' : day.count}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: metrics.touch,
    marginHorizontal: 2,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
  },
  narrow: {marginHorizontal: 0.5},
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    columnGap: 1,
  },
});
