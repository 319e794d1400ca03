import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/Caption';
import {RowGroup} from '../../components/RowGroup';
import {Spread} from '../../components/Spread';
import {Tappable} from '../../components/Tappable';
import {Words} from '../../components/Words';
import type {Month} from '../../pace/calendar';
import type {MonthTally} from '../../pace/history';
import {formatMonth} from '../../text/dates';
import {formatAverage, formatCount} from '../../text/figures';
import {describeMonth} from '../../text/history';
import {useScreenSize} from '../../theme/useScreenSize';

interface Props {
  rows: MonthTally[];
  onOpenMonth: (month: Month) => void;
}

export function MonthTable({rows, onOpenMonth}: Props): ReactElement {
  const {textScale} = useScreenSize();
  const first = {minWidth: 84 * textScale};
  const last = [styles.last, {minWidth: 76 * textScale}];
  return (
    <RowGroup>
      <Spread aria-hidden style={styles.row}>
        <Caption style={first}>Month</Caption>
        <View style={styles.figures}>
          <Caption>Total</Caption>
          <Caption style={last}>Average</Caption>
        </View>
      </Spread>
      {rows.map(row => (
        <Tappable
          key={row.month}
          label={describeMonth(row)}
          onPress={() => onOpenMonth(row.month)}>
          <Spread style={styles.row}>
            <Words style={first}>{formatMonth(row.month, 'name')}</Words>
            <View style={styles.figures}>
              <Words>{formatCount(row.tally.total)}</Words>
              <Words weight="bold" style={last}>
                {formatAverage(row.tally.average)}
              </Words>
            </View>
          </Spread>
        </Tappable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 45, paddingVertical: 6},
  figures: {flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  last: {textAlign: 'right'},
});
