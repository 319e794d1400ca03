import {useWindowDimensions} from 'react-native';
import {metrics} from './tokens';

const NARROW_BELOW = 360;
const SHORT_BELOW = 660;

interface ScreenSize {
  /** Between the screen's gutters. */
  contentWidth: number;
  /** Inside a card's padding. */
  cardWidth: number;
  isNarrow: boolean;
  isShort: boolean;
  /** How much the phone enlarges text, for widths that must grow with it. */
  textScale: number;
}

/** Known before layout, so that drawings paint in their first frame. */
export function useScreenSize(): ScreenSize {
  const {width, height, fontScale} = useWindowDimensions();
  const contentWidth =
    Math.min(width, metrics.maxScreenWidth) - 2 * metrics.gutter;
  return {
    contentWidth,
    cardWidth: contentWidth - 2 * metrics.cardPadding,
    isNarrow: width < NARROW_BELOW,
    isShort: height < SHORT_BELOW,
    textScale: Math.min(fontScale, metrics.maxFontScale),
  };
}
