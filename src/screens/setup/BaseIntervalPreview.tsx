import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Spread} from '../../components/Spread';
import {Words} from '../../components/Words';
import {isWindowTooShort, windowMinutes} from '../../pace/plan';
import type {Pace} from '../../pace/types';
import {formatBaseInterval, formatDuration} from '../../text/durations';
import {NO_FIGURE, counted} from '../../text/figures';

export function BaseIntervalPreview({pace}: {pace: Pace}): ReactElement {
  return (
    <Card accessible aria-live="polite" ground="hero" style={styles.card}>
      <Spread>
        <View style={styles.words}>
          <Words weight="bold" color="onHero">
            Base Interval
          </Words>
          <Words size={14} color="onHeroMuted">
            {formatDuration(windowMinutes(pace))} ÷{' '}
            {counted(pace.dailyTarget, 'cigarette')}
          </Words>
        </View>
        <Words size={28} weight="bold" color="onHero">
          {isWindowTooShort(pace) ? NO_FIGURE : formatBaseInterval(pace)}
        </Words>
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 18, paddingVertical: 16},
  words: {flexShrink: 1},
});
