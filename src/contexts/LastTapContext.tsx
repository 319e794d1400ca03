import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {whileInForeground} from '../services/whileInForeground';
import {useProvided} from './useProvided';

const DOUBLE_TAP_MS = 400;

/** A point in the window. */
interface Tap {
  left: number;
  top: number;
}

const TapContext = createContext<{tap?: Tap} | null>(null);
const NoteContext = createContext<((tap: Tap) => void) | null>(null);

/** Remembers where the finger was, for as long as a double tap takes. */
export function LastTapProvider({children}: PropsWithChildren): ReactElement {
  const [tap, setTap] = useState<Tap>();

  useEffect(
    () =>
      tap &&
      whileInForeground(() => {
        const timer = setTimeout(() => setTap(undefined), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
      }),
    [tap],
  );

  return (
    <NoteContext value={setTap}>
      <TapContext value={{tap}}>{children}</TapContext>
    </NoteContext>
  );
}

export function useNoteTap(): (tap: Tap) => void {
  return useProvided(NoteContext, 'LastTapProvider');
}

export function useLastTap(): Tap | undefined {
  return useProvided(TapContext, 'LastTapProvider').tap;
}
