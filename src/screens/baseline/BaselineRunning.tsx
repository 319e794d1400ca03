import type {ReactElement} from 'react';
import {HeroCard} from '../../components/HeroCard';
import {Words} from '../../components/Words';
import {
  FULL_DAYS_NEEDED,
  dayNumberOf,
  hasEnoughDays,
} from '../../pace/baseline';
import type {BaselineReport} from '../../store/baselineReads';
import {formatFullDays} from '../../text/baseline';

export function BaselineRunning({
  report: {span, fullDays},
}: {
  report: BaselineReport;
}): ReactElement {
  return (
    <>
      <HeroCard
        caption={`Baseline day ${dayNumberOf(span)}`}
        figure={formatFullDays(fullDays)}
        detail="full days recorded"
      />
      <Words centered size={14} color="muted">
        {hasEnoughDays(fullDays)
          ? 'That is enough for a result. Stop whenever you like; more days make it steadier.'
          : `Guidance is off. Smoke as you normally do and record each one. After ${FULL_DAYS_NEEDED} full days, Lull can suggest a Daily Target.`}
      </Words>
    </>
  );
}
