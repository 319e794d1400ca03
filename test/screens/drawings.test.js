import {readFileSync} from 'node:fs';
import {scaleFor, steppedPath} from '../../src/screens/history/chartScale';
import {layOutStrip} from '../../src/screens/today/stripLayout';
import {dayAt} from '../pace/fixtures';
import {at} from '../support/times';

test('85 records, some outside the hours, stay on the strip and apart', () => {
  const times = Array.from(
    {length: 85},
    (_, index) => at('05:00') + index * 14 * 60_000,
  );
  const {dots, radius} = layOutStrip(
    {...dayAt('12:00'), times},
    times.at(-1),
    252,
    34,
  );
  const touching = dots.filter((dot, index) =>
    dots
      .slice(0, index)
      .some(other => Math.hypot(dot.x - other.x, dot.y - other.y) < 2 * radius),
  );
  expect(touching).toEqual([]);
  expect(dots.filter(({x}) => x >= radius && x <= 252 - radius)).toHaveLength(
    85,
  );
});

test('the target line steps between levels and breaks where there is none', () => {
  const scale = {xOf: index => index, yOf: value => value};
  expect(steppedPath([20, 18, null, 16], scale)).toBe('M0 20H1V18H2M3 16H4');
});

test.each([
  [0.3, [0, 1]],
  [19, [0, 5, 10, 15]],
  [85, [0, 20, 40, 60, 80]],
])('a chart up to %d has the grid lines %j', (highest, lines) => {
  expect(scaleFor(300, 31, highest).gridLines).toEqual(lines);
});

test('the logo on the age gate is the one that the icons are made from', () => {
  const pathsIn = file => readFileSync(file, 'utf8').match(/ d="[^"]+"/g);
  expect(pathsIn('src/screens/onboarding/Logo.tsx')).toEqual([
    ...pathsIn('src/assets/logo.svg'),
  ]);
});
