import type {ReactElement} from 'react';
import {Tile} from '../../components/Tile';
import {useAppSelector} from '../../store/hooks';
import {selectMinutesSinceLast} from '../../store/selectors';
import {formatSince} from '../../text/durations';

export function SinceLastTile(): ReactElement {
  const since = useAppSelector(state =>
    formatSince(selectMinutesSinceLast(state)),
  );
  return <Tile icon="time-outline" value={since} label="Since last" />;
}
