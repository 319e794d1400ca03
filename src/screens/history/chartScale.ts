import {sequence} from '../../pace/numbers';

/** Where a chart's bars stand, for whatever is drawn behind or over them. */
export interface ChartScale {
  /** The width of one bar with the gap beside it. */
  slot: number;
  /** The values of the grid lines, from zero up. */
  gridLines: number[];
  top: number;
  /** The left edge of a bar's slot. */
  xOf: (index: number) => number;
  yOf: (value: number) => number;
}

export const AXIS_WIDTH = 26;
export const PLOT_HEIGHT = 112;
export const PLOT_TOP = 10;

const MOST_STEPS = 4.5;

export function scaleFor(
  width: number,
  bars: number,
  highest: number,
): ChartScale {
  const step = roundStep(highest / MOST_STEPS);
  const top = Math.max(highest, step);
  const slot = (width - AXIS_WIDTH) / bars;
  return {
    slot,
    gridLines: sequence(0, Math.floor(top / step)).map(line => line * step),
    top,
    xOf: index => AXIS_WIDTH + index * slot,
    yOf: value => PLOT_TOP + PLOT_HEIGHT * (1 - value / top),
  };
}

/** The smallest of 1, 2, 5, 10, 20, 50 and so on that is at least `least`. */
function roundStep(least: number): number {
  const decade = 10 ** Math.floor(Math.log10(Math.max(1, least)));
  return decade * ([1, 2, 5].find(factor => factor * decade >= least) ?? 10);
}

/** An SVG path at each bar's level. It steps between them, and breaks at null. */
export function steppedPath(
  levels: (number | null)[],
  {xOf, yOf}: ChartScale,
): string {
  return levels
    .map((level, index) => {
      if (level === null) {
        return '';
      }
      const carriesOn = typeof levels[index - 1] === 'number';
      const start = carriesOn ? 'V' : `M${xOf(index)} `;
      return `${start}${yOf(level)}H${xOf(index + 1)}`;
    })
    .join('');
}

/** An SVG path that covers the plot behind each marked bar. */
export function bandPath(marked: boolean[], {xOf, slot}: ChartScale): string {
  return marked
    .map((isMarked, index) =>
      isMarked
        ? `M${xOf(index)} ${PLOT_TOP}h${slot}v${PLOT_HEIGHT}h${-slot}z`
        : '',
    )
    .join('');
}
