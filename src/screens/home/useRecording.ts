import {useSave} from '../../components/useSave';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {asLived, wallMinuteOf, type WallMinute} from '../../pace/time';
import {useAppDispatch, useTimeFormat} from '../../store/hooks';
import {addRecord, removeRecord} from '../../store/recordThunks';
import {formatTime} from '../../text/times';
import {useRecordPrompts} from '../useRecordPrompts';

interface Recording {
  recordNow(): void;
  recordAtAnotherTime(): void;
  /** Asks for one time after another, until the user is done. */
  recordEarlierOnes(): void;
}

export function useRecording(): Recording {
  const {clock} = useServices();
  const {pickTimeToday, submit} = useRecordPrompts();
  const dispatch = useAppDispatch();
  const format = useTimeFormat();
  const save = useSave();
  const toast = useToast();

  async function record(minute?: WallMinute, then?: () => void): Promise<void> {
    const saved = await submit(again => addRecord({minute, again}));
    if (saved) {
      const {id, smokedAt} = saved.record;
      const time = formatTime(asLived(smokedAt).minute, format);
      const warning = saved.endedClockWarning
        ? ". Your phone's clock has moved back"
        : '';
      toast.show(`Recorded at ${time}${warning}`, {
        label: 'Undo',
        onPress: () => save(() => dispatch(removeRecord(id)), 'Undo'),
      });
      then?.();
    }
  }

  async function recordEarlier(previous?: WallMinute): Promise<void> {
    const minute = await pickTimeToday(
      'Earlier today',
      previous === undefined
        ? {
            initial: wallMinuteOf(clock.now()),
            note: 'Add them one at a time. A rough time is fine.',
          }
        : {
            initial: previous,
            note: `${formatTime(previous, format)} is added. Was there another?`,
            cancelLabel: "That's all",
          },
    );
    if (minute !== null) {
      await save(() => record(minute, () => recordEarlier(minute)), 'Retry');
    }
  }

  return {
    recordNow: () => save(record),

    async recordAtAnotherTime() {
      const initial = wallMinuteOf(clock.now());
      const minute = await pickTimeToday('When did you smoke it?', {initial});
      if (minute !== null) {
        await save(() => record(minute), 'Retry');
      }
    },

    recordEarlierOnes: () => recordEarlier(),
  };
}
