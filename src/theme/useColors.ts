import {useColorScheme} from 'react-native';
import {palettes, type Colors} from './tokens';

/** The palette that matches the phone's light or dark setting. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
