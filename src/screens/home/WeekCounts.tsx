import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Words} from '../../components/Words';
import {isOver, type TargetedDay} from '../../pace/dayTargets';
import {NO_FIGURE} from '../../text/figures';
import {useColors} from '../../theme/useColors';

export function WeekCounts({week}: {week: TargetedDay[]}): ReactElement {
  const colors = useColors();
  const counts = week.map(day => day.count || 'nothing recorded').join(', ');
  const over = {
    backgroundColor: colors.cautionChip,
    borderColor: colors.caution,
  };
  const within = {backgroundColor: colors.tint, borderColor: colors.tint};
  return (
    <View
      accessible
      role="group"
      aria-label={`The last seven days: ${counts}`}
      style={styles.week}>
      {week.map(day => (
        <View key={day.date} style={[styles.day, isOver(day) ? over : within]}>
          <Words centered size={12} weight="bold">
            {day.count || NO_FIGURE}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 3},
  day: {minWidth: 25, paddingVertical: 3, borderRadius: 6, borderWidth: 1},
});
