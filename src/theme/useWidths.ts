import {useWindowDimensions} from 'react-native';
import {metrics} from './tokens';

const NARROW_BELOW = 360;

interface Widths {
  /** Between the screen's gutters. */
  content: number;
  /** Inside a card's padding. */
  card: number;
  isNarrow: boolean;
}

/** Known before layout, so that drawings paint in their first frame. */
export function useWidths(): Widths {
  const {width} = useWindowDimensions();
  const content = Math.min(width, metrics.maxScreenWidth) - 2 * metrics.gutter;
  return {
    content,
    card: content - 2 * metrics.cardPadding,
    isNarrow: width < NARROW_BELOW,
  };
}
