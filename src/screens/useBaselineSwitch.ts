import {usePrompts} from '../components/prompts/usePrompts';
import {useSave} from '../components/useSave';
import {useToast} from '../contexts/ToastContext';
import {FULL_DAYS_NEEDED, isNearlyEnough} from '../pace/baseline';
import {startBaseline, stopBaseline} from '../store/baselineThunks';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectBaseline} from '../store/selectors';
import {counted} from '../text/figures';
import {useNavigate} from './routes';

interface BaselineSwitch {
  isOn: boolean;
  start(onStarted?: () => void): void;
  /** Leads on to the result. */
  stop(): void;
}

export function useBaselineSwitch(): BaselineSwitch {
  const {confirm} = usePrompts();
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const running = useAppSelector(selectBaseline);
  const save = useSave();
  const toast = useToast();

  const mayStop = async (fullDays: number): Promise<boolean> =>
    !isNearlyEnough(fullDays) ||
    confirm('Stop Baseline now?', {
      message: `You have ${counted(fullDays, 'full day')}. Lull needs ${FULL_DAYS_NEEDED} to suggest a Daily Target.`,
      confirmLabel: 'Stop anyway',
      cancelLabel: 'Keep going',
    });

  return {
    isOn: running !== null,

    start: onStarted =>
      save(async () => {
        await dispatch(startBaseline());
        toast.show('Baseline started. Record as usual.');
        onStarted?.();
      }),

    async stop() {
      if (running && (await mayStop(running.fullDays))) {
        await save(async () => {
          const sessionId = await dispatch(stopBaseline());
          toast.hide();
          if (sessionId !== null) {
            navigate('Baseline', {sessionId});
          }
        });
      }
    },
  };
}
