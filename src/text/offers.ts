import type {Offer} from '../pace/offer';
import type {Pace} from '../pace/types';
import {formatBaseInterval} from './durations';

export interface OfferWords {
  title: string;
  line: string;
  /** The button that takes the offered target to Setup. */
  accept: string;
}

export function wordOffer(offer: Offer, pace: Pace): OfferWords {
  if (offer.kind === 'stepDown') {
    const before = formatBaseInterval(pace);
    const after = formatBaseInterval({...pace, dailyTarget: offer.target});
    const change =
      before === after ? 'by under a minute' : `from ${before} to ${after}`;
    return {
      title: 'A steady week',
      line: `A target of ${offer.target} would lengthen your Base Interval ${change}.`,
      accept: `Lower to ${offer.target}`,
    };
  }
  const choice =
    offer.target === null
      ? 'A Baseline can find a target that fits.'
      : 'You can step back, or measure afresh.';
  return {
    title: 'A harder week',
    line: `${pace.dailyTarget} a day may be too tight for now. ${choice}`,
    accept: `Back to ${offer.target}`,
  };
}
