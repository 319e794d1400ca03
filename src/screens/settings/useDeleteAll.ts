import {usePrompts} from '../../components/prompts/usePrompts';
import {useSave} from '../../components/useSave';
import {useToast} from '../../contexts/ToastContext';
import {useAppDispatch} from '../../store/hooks';
import {wipeAll} from '../../store/settingsThunks';

export function useDeleteAll(): () => void {
  const {confirm} = usePrompts();
  const dispatch = useAppDispatch();
  const save = useSave();
  const toast = useToast();

  return async () => {
    const confirmed =
      (await confirm('Delete all data?', {
        message:
          'This removes every record, your target, your hours and your Baseline results from this phone.',
        confirmLabel: 'Continue',
        destructive: true,
      })) &&
      (await confirm('Delete for good?', {
        message:
          'There is no backup and no way to undo this. Lull will start again from an empty Setup.',
        confirmLabel: 'Delete everything',
        cancelLabel: 'Keep my data',
        destructive: true,
        cancelFirst: true,
      }));
    if (confirmed) {
      await save(async () => {
        await dispatch(wipeAll());
        toast.show('All data deleted');
      });
    }
  };
}
