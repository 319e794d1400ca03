import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {metrics} from './tokens';

const NARROW_BELOW = 360;
const SHORT_BELOW = 720;
const TALL_FROM = 800;
const LEAST_MARGIN = 12;

interface ScreenSize {
  /** Between the screen's gutters. */
  contentWidth: number;
  /** Inside a card's padding. */
  cardWidth: number;
  isNarrow: boolean;
  isShort: boolean;
  isTall: boolean;
  /** What to leave clear for the status bar and the home bar. */
  margins: {top: number; bottom: number};
  /** How much the phone enlarges text, for widths that must grow with it. */
  textScale: number;
}

/** Known before layout, so that drawings paint in their first frame. */
export function useScreenSize(): ScreenSize {
  const {width, height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = Math.max(insets.top, LEAST_MARGIN);
  const bottom = Math.max(insets.bottom, LEAST_MARGIN);
  const usableHeight = height - top - bottom;
  const contentWidth =
    Math.min(width, metrics.maxScreenWidth) - 2 * metrics.gutter;
  return {
    contentWidth,
    cardWidth: contentWidth - 2 * metrics.cardPadding,
    isNarrow: width < NARROW_BELOW,
    isShort: usableHeight < SHORT_BELOW,
    isTall: usableHeight >= TALL_FROM,
    margins: {top, bottom},
    textScale: Math.min(fontScale, metrics.maxFontScale),
  };
}
