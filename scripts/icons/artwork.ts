import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {DOMParser, type Element} from '@xmldom/xmldom';

/** The logo as it is drawn: a mark on a disc, in a square of `SIDE` units. */
export const logo: string = readFileSync('src/assets/logo.svg', 'utf8');

const SIDE = 120;
const drawing = new DOMParser().parseFromString(logo, 'image/svg+xml');

function part(id: string): Element {
  const element = drawing.getElementById(id);
  assert(element, `The logo has no element with the id "${id}"`);
  return element;
}

function svg(content: string, margin = 0): string {
  const side = SIDE + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>`;
}

const mark = part('mark').toString();
const groundColour = part('ground').getAttribute('fill');
const square = `<rect width="${SIDE}" height="${SIDE}" fill="${groundColour}"/>`;

/** For iOS and the stores, which round the corners themselves. */
export const squareIcon: string = svg(square + mark);

export const adaptiveBackground: string = svg(square);

/** An Android launcher shows the middle two thirds of a layer. */
export const adaptiveForeground: string = svg(mark, SIDE / 4);
