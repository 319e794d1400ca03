import {useToast} from '../contexts/ToastContext';
import {SaveError} from '../storage/errors';

/** `retryLabel` adds a button, for an action whose own control has gone. */
type Save = (action: () => Promise<void>, retryLabel?: string) => Promise<void>;

/** Runs an action that writes, and says so when the write fails. */
export function useSave(): Save {
  const toast = useToast();

  const save: Save = async (action, retryLabel) => {
    try {
      await action();
    } catch (error) {
      if (!(error instanceof SaveError)) {
        throw error;
      }
      const retry = retryLabel
        ? {label: retryLabel, onPress: () => save(action, retryLabel)}
        : undefined;
      toast.show("Couldn't save, try again", retry);
    }
  };
  return save;
}
