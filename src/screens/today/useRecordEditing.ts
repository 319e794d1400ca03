import {usePrompts} from '../../components/prompts/usePrompts';
import {useSave} from '../../components/useSave';
import {useToast} from '../../contexts/ToastContext';
import type {DayEntry} from '../../pace/intervals';
import {useAppDispatch, useTimeFormat} from '../../store/hooks';
import {isToday, moveRecord, removeRecord} from '../../store/recordThunks';
import {DAY_OVER} from '../../text/records';
import {formatTime} from '../../text/times';
import {useRecordPrompts} from '../useRecordPrompts';

interface RecordEditing {
  changeTime(entry: DayEntry): void;
  remove(entry: DayEntry): void;
}

export function useRecordEditing(): RecordEditing {
  const {pickTimeToday, submit} = useRecordPrompts();
  const {confirm} = usePrompts();
  const dispatch = useAppDispatch();
  const format = useTimeFormat();
  const save = useSave();
  const toast = useToast();

  return {
    async changeTime({id, minute: initial}) {
      const minute = await pickTimeToday('When did you smoke it?', {initial});
      if (minute === null || minute === initial) {
        return;
      }
      await save(async () => {
        if (await submit(again => moveRecord(id, {minute, again}))) {
          toast.show(`Moved to ${formatTime(minute, format)}`);
        }
      }, 'Retry');
    },

    async remove({id, minute}) {
      const confirmed = await confirm('Delete this record?', {
        message: `The cigarette at ${formatTime(minute, format)} will no longer be counted.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (confirmed && !dispatch(isToday(id))) {
        toast.show(DAY_OVER);
      } else if (confirmed) {
        await save(async () => {
          await dispatch(removeRecord(id));
          toast.show('Record deleted');
        });
      }
    },
  };
}
