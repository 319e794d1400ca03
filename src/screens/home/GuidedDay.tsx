import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tile} from '../../components/Tile';
import {TileRow} from '../../components/TileRow';
import {useAppSelector} from '../../store/hooks';
import {selectCount, selectOffer, selectSettings} from '../../store/selectors';
import {formatBaseInterval} from '../../text/durations';
import {metrics} from '../../theme/tokens';
import {useScreenSize} from '../../theme/useScreenSize';
import {Advice} from './Advice';
import {Centrepiece} from './Centrepiece';
import {GuidanceRing} from './GuidanceRing';
import {OfferCard} from './OfferCard';
import {ProgressPace} from './ProgressPace';
import {SinceLastTile} from './SinceLastTile';

export function GuidedDay(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const count = useAppSelector(selectCount);
  const offer = useAppSelector(selectOffer);
  const compact = useScreenSize().isShort || offer !== null;
  return (
    <>
      <Centrepiece compact={compact} ring={<GuidanceRing compact={compact} />}>
        <Advice />
      </Centrepiece>
      <TileRow>
        <Tile
          testID="home-count"
          icon="flag-outline"
          value={`${count} of ${settings.dailyTarget}`}
          label="Today"
        />
        <SinceLastTile />
        <Tile
          testID="home-base-interval"
          icon="repeat-outline"
          value={formatBaseInterval(settings)}
          label="Base Interval"
        />
      </TileRow>
      <ProgressPace />
      {offer && <OfferCard offer={offer} pace={settings} />}
      <View style={styles.toastRoom} />
    </>
  );
}

const styles = StyleSheet.create({
  // Spare height goes here first, so that the toast hides nothing.
  toastRoom: {flexGrow: 4, maxHeight: 50, marginTop: -metrics.gap},
});
