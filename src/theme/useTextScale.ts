import {useWindowDimensions} from 'react-native';
import {metrics} from './tokens';

/** How much the phone enlarges text, for widths that must grow with it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, metrics.maxFontScale);
}
