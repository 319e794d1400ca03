import type {FormikErrors} from 'formik';
import type {ComponentProps, ReactElement} from 'react';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/RowGroup';
import {isAllDay, opensOnNextDate, workingDayChange} from '../../pace/plan';
import type {Plan} from '../../pace/types';
import {useTimeFormat} from '../../store/hooks';
import {formatTime} from '../../text/times';
import {TimeField} from './TimeField';

interface Props {
  plan: Plan;
  errors: FormikErrors<Plan>;
  onChange: (values: Partial<Plan>) => void;
}

type Binding = Pick<
  ComponentProps<typeof TimeField>,
  'value' | 'error' | 'onChange'
>;

export function HoursFields({plan, errors, onChange}: Props): ReactElement {
  const format = useTimeFormat();
  const bind = (field: keyof Plan): Binding => ({
    value: plan[field],
    error: errors[field],
    onChange: minute => onChange({[field]: minute}),
  });
  const dayChangeMinute = workingDayChange(plan);

  return (
    <RowGroup title="Usual smoking hours">
      <TimeField
        {...bind('startMinute')}
        testID="setup-start"
        icon="sunny-outline"
        title="Start"
        question="Smoking hours start"
      />
      <TimeField
        {...bind('endMinute')}
        testID="setup-end"
        icon="moon-outline"
        title="End"
        question="Smoking hours end"
        note={
          isAllDay(plan) &&
          'The same start and end means all 24 hours, from one day change to the next.'
        }
      />
      <TimeField
        {...bind('dayChangeMinute')}
        testID="setup-day-change"
        icon="refresh-outline"
        title="Day change"
        detail="When the count starts again"
        question="Day change"
        note={
          opensOnNextDate(plan) &&
          `Each day's hours will count for the date before, and changing to this can join two days into one. A day change at or before ${formatTime(plan.startMinute, format)} avoids that.`
        }
        remedy={
          <Button
            kind="tinted"
            label={`Use ${formatTime(dayChangeMinute, format)} instead`}
            onPress={() => onChange({dayChangeMinute})}
          />
        }
      />
    </RowGroup>
  );
}
