import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tile} from '../../components/Tile';
import {TileRow} from '../../components/TileRow';
import {Words} from '../../components/Words';
import {hasEnoughDays} from '../../pace/baseline';
import {useAppSelector} from '../../store/hooks';
import type {BaselineProgress} from '../../store/recentDays';
import {selectCount} from '../../store/selectors';
import {formatFullDays} from '../../text/baseline';
import {Centrepiece} from './Centrepiece';
import {Ring} from './Ring';
import {RingFigure} from './RingFigure';
import {SinceLastTile} from './SinceLastTile';

export function UnguidedDay({day, fullDays}: BaselineProgress): ReactElement {
  const count = useAppSelector(selectCount);
  const title = `Baseline day ${day}`;
  const ring = (
    <Ring filled={0} label={`${title}, ${count} today`}>
      <RingFigure
        testID="home-count"
        above={title}
        figure={String(count)}
        below="today"
      />
    </Ring>
  );
  return (
    <View style={styles.day}>
      <Centrepiece ring={ring}>
        <Words centered size={14} color="muted">
          {hasEnoughDays(fullDays)
            ? 'You have enough days for a result. Open Baseline to stop, whenever you like.'
            : 'Smoke as you normally do and record each one. Guidance is off.'}
        </Words>
      </Centrepiece>
      <TileRow>
        <SinceLastTile />
        <Tile
          icon="calendar-outline"
          value={formatFullDays(fullDays)}
          label="Full days"
        />
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {paddingTop: 12, gap: 6},
});
