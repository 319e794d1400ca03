import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {palettes, type Colors} from './tokens';

const ColorsContext = createContext(palettes.light);

/** Follows the phone's light or dark setting, so that all of the app turns at once. */
export function ColorsProvider({children}: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <ColorsContext value={isDark ? palettes.dark : palettes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
