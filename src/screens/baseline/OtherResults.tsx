import {useState, type ReactElement} from 'react';
import {LinkRow} from '../../components/LinkRow';
import {RowGroup} from '../../components/RowGroup';
import type {DatedSession} from '../../store/baselineReads';
import {formatDateRange} from '../../text/dates';
import {formatAverage} from '../../text/figures';

interface Props {
  results: DatedSession[];
  shownId: number;
  onOpen: (id: number) => void;
}

const LISTED_AT_FIRST = 3;

export function OtherResults({
  results,
  shownId,
  onOpen,
}: Props): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  if (results.length === 0) {
    return null;
  }
  const areEarlier = results.every(({session}) => session.id < shownId);
  const listed = showsAll ? results : results.slice(0, LISTED_AT_FIRST);
  return (
    <RowGroup title={areEarlier ? 'Earlier results' : 'Other Baselines'}>
      {listed.map(({session, span, isRunning}) => (
        <LinkRow
          key={session.id}
          icon="pulse"
          title={
            isRunning
              ? 'Running now'
              : `${formatAverage(session.avgPerDay)} a day`
          }
          detail={formatDateRange(span)}
          onPress={() => onOpen(session.id)}
        />
      ))}
      {listed.length < results.length && (
        <LinkRow
          icon="ellipsis-horizontal"
          title={`Show all ${results.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
