import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {Spread} from '../../components/Spread';
import {Words} from '../../components/Words';
import type {Tally} from '../../pace/history';
import {counted, formatAverage, formatCount} from '../../text/figures';

/** The card around a period's chart, headed by its Daily Average. */
export function AverageCard({
  tally,
  daysEmpty,
  children,
}: PropsWithChildren<{tally: Tally; daysEmpty: number}>): ReactElement {
  return (
    <Card style={styles.card}>
      <Spread>
        <View accessible>
          <Caption>Daily Average</Caption>
          <Words testID="daily-average" size={28} weight="bold">
            {formatAverage(tally.average)}
          </Words>
        </View>
        <Words size={12} color="muted">
          {formatCount(tally.total)} in total
        </Words>
      </Spread>
      {daysEmpty > 0 && (
        <Words size={12} color="muted">
          Includes {counted(daysEmpty, 'day')} with nothing recorded
        </Words>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2},
});
