import {dayNumberOf, spanOf} from '../pace/baseline';
import {datesIn, type DateRange} from '../pace/calendar';
import {withTargets, type StoredDays} from '../pace/dayTargets';
import {offerAfter, wayBack, weekBefore, type Offer} from '../pace/offer';
import type {RepositoryCalls} from '../storage/Repository';
import {countFullDays} from './fullDays';
import type {Today} from './today';

export interface BaselineProgress {
  day: number;
  fullDays: number;
}

/** What Home says of finished days. A new record can't change it. */
export interface RecentDays {
  baseline: BaselineProgress | null;
  offer: Offer | null;
}

export const NO_RECENT_DAYS: RecentDays = {baseline: null, offer: null};

export async function readStoredDays(
  tx: RepositoryCalls,
  range: DateRange,
): Promise<StoredDays> {
  return {
    counts: await tx.countsByDay(range),
    targets: await tx.dayTargetsInRange(range),
    baselines: await tx.baselinesSince(range.from),
  };
}

export async function readRecentDays(
  tx: RepositoryCalls,
  {date, settings}: Today,
): Promise<RecentDays> {
  const week = weekBefore(date);
  const stored = await readStoredDays(tx, week);

  const running = stored.baselines.find(
    session => session.id === settings.activeBaselineId,
  );
  if (running) {
    const span = spanOf(running, date);
    const fullDays = (await countFullDays(tx, span)).length;
    return {baseline: {day: dayNumberOf(span), fullDays}, offer: null};
  }

  const offer = offerAfter(withTargets(datesIn(week), stored), settings);
  if (offer?.kind === 'easeOff') {
    // This can search far back, so it is read only after a hard week.
    const previous = await tx.previousTarget(settings.dailyTarget, date);
    offer.target = wayBack(settings.dailyTarget, previous);
  }
  return {baseline: null, offer};
}
