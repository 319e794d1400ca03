import {usePrompts, type TimeOptions} from '../components/prompts/usePrompts';
import {useToast} from '../contexts/ToastContext';
import type {WallMinute} from '../pace/time';
import type {Thunk} from '../store/createStore';
import {useAppDispatch, useTimeFormat} from '../store/hooks';
import {
  checkPickedTime,
  type RecordOutcome,
  type Refusal,
  type Saved,
} from '../store/recordThunks';
import {DAY_OVER} from '../text/records';
import {formatInstant} from '../text/times';

interface RecordPrompts {
  /** Asks for a time between the start of today and now. */
  pickTimeToday(
    title: string,
    options: Omit<TimeOptions, 'format' | 'refuse'>,
  ): Promise<WallMinute | null>;
  /** Sees a write through "Record again?". Null if it was refused or dropped. */
  submit(
    write: (again: boolean) => Thunk<Promise<RecordOutcome>>,
  ): Promise<Saved | null>;
}

/** The questions that adding and editing a record have in common. */
export function useRecordPrompts(): RecordPrompts {
  const dispatch = useAppDispatch();
  const format = useTimeFormat();
  const prompts = usePrompts();
  const toast = useToast();

  const wordRefusal = (refusal: Refusal): string =>
    refusal.kind === 'outOfRange'
      ? `Pick a time between ${formatInstant(refusal.earliest, format)} and now.`
      : DAY_OVER;

  const askAgain = (): Promise<boolean> =>
    prompts.confirm('Record again?', {
      message:
        'Another cigarette is recorded less than a minute from this one.',
      confirmLabel: 'Yes, record it',
    });

  return {
    pickTimeToday: (title, options) =>
      prompts.pickTime(title, {
        ...options,
        format,
        refuse(minute) {
          const picked = dispatch(checkPickedTime(minute));
          return picked.kind === 'outOfRange' ? wordRefusal(picked) : undefined;
        },
      }),

    async submit(write) {
      let outcome = await dispatch(write(false));
      if (outcome.kind === 'tooClose' && (await askAgain())) {
        outcome = await dispatch(write(true));
      }
      if (outcome.kind === 'saved') {
        return outcome;
      }
      if (outcome.kind !== 'tooClose') {
        toast.show(wordRefusal(outcome));
      }
      return null;
    },
  };
}
