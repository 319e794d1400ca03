import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DayEntry} from '../pace/intervals';
import {wordInterval} from '../text/records';
import {formatTime, type TimeFormat} from '../text/times';
import {useScreenSize} from '../theme/useScreenSize';
import {Card} from './Card';
import {Chip} from './Chip';
import {INTERVAL_CHIPS} from './chips';
import {Icon} from './Icon';
import {Spread} from './Spread';
import {Tappable} from './Tappable';
import {Words} from './Words';

interface Props extends DayEntry {
  format: TimeFormat;
  /** Without it the row is read-only. */
  onOpen?: (id: number) => void;
}

function Row({
  id,
  minute,
  interval,
  badge,
  format,
  onOpen,
}: Props): ReactElement {
  const time = formatTime(minute, format);
  const gap = wordInterval(interval);
  const chip = badge && INTERVAL_CHIPS[badge];
  const label = [time, gap, chip?.label].filter(Boolean).join(', ');
  const {isNarrow} = useScreenSize();

  const card = (
    <Card ground="tint" style={styles.card}>
      <Spread style={styles.line}>
        <View style={[styles.words, !isNarrow && styles.inline]}>
          <Words size={20} weight="bold">
            {time}
          </Words>
          <Words size={14} color="muted">
            {gap}
          </Words>
        </View>
        {chip && <Chip {...chip} />}
      </Spread>
      {onOpen && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );

  return onOpen ? (
    <Tappable testID="record-row" label={label} onPress={() => onOpen(id)}>
      {card}
    </Tappable>
  ) : (
    <View testID="record-row" accessible role="group" aria-label={label}>
      {card}
    </View>
  );
}

export const RecordRow = memo(Row);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 62,
    paddingVertical: 8,
  },
  line: {flex: 1, columnGap: 4},
  words: {flexShrink: 1},
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
});
