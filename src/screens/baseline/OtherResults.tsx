import type {ReactElement} from 'react';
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

export function OtherResults({
  results,
  shownId,
  onOpen,
}: Props): ReactElement | null {
  if (results.length === 0) {
    return null;
  }
  const areEarlier = results.every(({session}) => session.id < shownId);
  return (
    <RowGroup title={areEarlier ? 'Earlier results' : 'Other Baselines'}>
      {results.map(({session, span, isRunning}) => (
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
    </RowGroup>
  );
}
