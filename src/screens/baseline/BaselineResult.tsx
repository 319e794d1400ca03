import type {ReactElement} from 'react';
import {HeroCard} from '../../components/HeroCard';
import {Tile} from '../../components/Tile';
import {TileRow} from '../../components/TileRow';
import type {BaselineReport} from '../../store/baselineReads';
import {formatInterval} from '../../text/durations';
import {counted, formatAverage} from '../../text/figures';
import {TargetVerdict} from './TargetVerdict';
import {UsualHoursCard} from './UsualHoursCard';

export function BaselineResult({
  report: {session, fullDays, suggestion, usual},
}: {
  report: BaselineReport;
}): ReactElement {
  return (
    <>
      <HeroCard
        caption="Your usual day"
        figure={formatAverage(session.avgPerDay)}
        detail={
          fullDays > 0
            ? `cigarettes, over ${counted(fullDays, 'full day')}`
            : 'No full day was recorded'
        }
      />
      <TargetVerdict suggestion={suggestion} />
      <TileRow>
        <Tile
          icon="analytics-outline"
          value={formatInterval(session.meanIntervalMin)}
          label="Mean interval"
        />
        <Tile
          icon="git-commit-outline"
          value={formatInterval(session.medianIntervalMin)}
          label="Median interval"
        />
      </TileRow>
      {usual && <UsualHoursCard {...usual} />}
    </>
  );
}
