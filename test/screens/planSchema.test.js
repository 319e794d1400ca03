import {validatePlan} from '../../src/screens/setup/planSchema';
import {plan} from '../support/times';

test.each([
  plan(1),
  plan(80),
  plan(5, '07:00-08:00'),
  plan(5, '09:00-09:00'),
  plan(5, '20:00-04:00'),
])('accepts %j', valid => {
  expect(validatePlan(valid, '24h')).toEqual({});
});

test.each([0, 81, 2.5, NaN, '16'])('refuses the target %p', target => {
  expect(validatePlan(plan(target), '24h')).toEqual({
    dailyTarget: 'Pick a Daily Target from 1 to 80.',
  });
});

test('puts each fault beside its cause, in the chosen time format', () => {
  expect(validatePlan(plan(5, '03:40-04:20'), '12h')).toEqual({
    endMinute: 'Smoking hours must last at least 60 minutes.',
    dayChangeMinute:
      'The day change, 4:00 AM, falls inside your smoking hours, 3:40 AM–4:20 AM.',
  });
});
