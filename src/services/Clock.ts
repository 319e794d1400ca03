import type {Instant} from '../pace/time';

export interface Clock {
  now(): Instant;
}
