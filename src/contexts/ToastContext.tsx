import {
  createContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type {Instant} from '../pace/time';
import {useServices} from './ServicesContext';
import {useProvided} from './useProvided';

const TOAST_MS = 5000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
  shownAt: Instant;
  expiresAt: Instant;
}

interface ToastState {
  toast: Toast | null;
  /** How far down the window a toast may reach without covering a button. */
  floor: number;
}

interface ToastControls {
  show(message: string, action?: ToastAction): void;
  hide(): void;
  setFloor(floor: number): void;
}

// Two contexts, so that a screen which only raises toasts does not re-render.
const StateContext = createContext<ToastState | null>(null);
const ControlsContext = createContext<ToastControls | null>(null);

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const {clock} = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  const [floor, setFloor] = useState(0);

  const controls = useMemo<ToastControls>(
    () => ({
      show(message, action) {
        const shownAt = clock.now();
        setToast({message, action, shownAt, expiresAt: shownAt + TOAST_MS});
      },
      hide: () => setToast(null),
      setFloor,
    }),
    [clock],
  );

  return (
    <ControlsContext value={controls}>
      <StateContext value={{toast, floor}}>{children}</StateContext>
    </ControlsContext>
  );
}

export function useToast(): ToastControls {
  return useProvided(ControlsContext, 'ToastProvider');
}

export function useToastState(): ToastState {
  return useProvided(StateContext, 'ToastProvider');
}
