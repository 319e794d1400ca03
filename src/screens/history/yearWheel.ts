import type {WheelSpec} from '../../components/prompts/Wheel';
import {yearOf, type DateRange} from '../../pace/calendar';
import {sequence} from '../../pace/numbers';

/** The years of a range, and the one on screen, wherever the arrows took it. */
export function yearWheel({from, to}: DateRange, shown: number): WheelSpec {
  return {
    label: 'Year',
    testID: 'picker-year',
    choices: sequence(
      Math.min(yearOf(from), shown),
      Math.max(yearOf(to), shown),
    ),
    word: String,
  };
}
