import type {FormikErrors} from 'formik';
import Joi from 'joi';
import {
  MAX_TARGET,
  MIN_TARGET,
  MIN_WINDOW_MINUTES,
  dayChangeClashes,
  isWindowTooShort,
} from '../../pace/plan';
import {DAY_MINUTES} from '../../pace/time';
import type {Plan} from '../../pace/types';
import {formatHours, formatTime, type TimeFormat} from '../../text/times';

const timeOfDay = Joi.number()
  .integer()
  .min(0)
  .less(DAY_MINUTES)
  .messages({'*': 'Pick a time of day.'});

/** A joi rule that fails with `code` when the whole plan has the fault. */
function unless(
  hasFault: (plan: Plan) => boolean,
  code: string,
): Joi.CustomValidator<number> {
  return (value, {state, error}) =>
    hasFault(state.ancestors[0]) ? error(code) : value;
}

const planSchema = Joi.object<Plan>({
  dailyTarget: Joi.number()
    .integer()
    .min(MIN_TARGET)
    .max(MAX_TARGET)
    .messages({
      '*': `Pick a Daily Target from ${MIN_TARGET} to ${MAX_TARGET}.`,
    }),
  startMinute: timeOfDay,
  endMinute: timeOfDay.custom(unless(isWindowTooShort, 'short')).messages({
    short: `Smoking hours must last at least ${MIN_WINDOW_MINUTES} minutes.`,
  }),
  dayChangeMinute: timeOfDay
    .custom(unless(dayChangeClashes, 'clash'))
    .messages({
      clash:
        'The day change, {$dayChange}, falls inside your smoking hours, {$hours}.',
    }),
}).prefs({abortEarly: false, convert: false, presence: 'required'});

export function validatePlan(
  plan: Plan,
  format: TimeFormat,
): FormikErrors<Plan> {
  const context = {
    dayChange: formatTime(plan.dayChangeMinute, format),
    hours: formatHours(plan, format),
  };
  const faults = planSchema.validate(plan, {context}).error?.details ?? [];
  return Object.fromEntries(
    faults.map(({path, message}) => [path[0], message]),
  );
}
