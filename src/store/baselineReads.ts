import {
  baselineDays,
  spanOf,
  suggestedTarget,
  usualHours,
  type BaselineDay,
  type UsualHours,
} from '../pace/baseline';
import type {DateRange} from '../pace/calendar';
import type {BaselineSession} from '../pace/types';
import type {Thunk} from './createStore';
import {readFullDays} from './fullDays';
import {query} from './query';
import {selectDate, selectSettings} from './selectors';

export interface DatedSession {
  session: BaselineSession;
  span: DateRange;
  isRunning: boolean;
}

export interface BaselineReport extends DatedSession {
  days: BaselineDay[];
  fullDays: number;
  suggestion: number | null;
  usual: UsualHours | null;
}

export interface BaselineOverview {
  shown: BaselineReport | null;
  /** The other sessions that are running or have figures, latest first. */
  others: DatedSession[];
}

/**
 * Shows the session asked for, else the running one, else the latest result.
 * `new` asks for none, for someone who has come to start one.
 */
export function readBaseline(
  id?: number | 'new',
): Thunk<Promise<BaselineOverview>> {
  return query(async (tx, state) => {
    const sessions = (await tx.baselines()).reverse().map(session => ({
      session,
      span: spanOf(session, selectDate(state)),
      isRunning: session.endDate === null,
    }));
    const listed = sessions.filter(
      ({session, isRunning}) => isRunning || session.avgPerDay !== null,
    );
    const shown = sessions.find(({session}) => session.id === id) ?? listed[0];
    if (!shown || id === 'new') {
      return {shown: null, others: []};
    }

    const {span} = shown;
    const fullDays = await readFullDays(tx, span);
    return {
      shown: {
        ...shown,
        days: baselineDays(span, await tx.countsByDay(span)),
        fullDays: fullDays.length,
        suggestion: suggestedTarget(shown.session.avgPerDay, fullDays.length),
        usual: usualHours(fullDays, selectSettings(state)),
      },
      others: listed.filter(other => other !== shown),
    };
  });
}
