// The Tidestep mark: a tide line that steps down under the moon. Each function returns SVG markup.
import { hashNumber, PALETTES } from './appSource.mjs';

export const CANVAS_SIZE = 1024;

const TIDE_LINE = [
  'M-120 372C40 372 110 312 236 312C330 312 368 362 368 424',
  'C368 492 410 530 476 524C590 512 656 556 656 640',
  'C656 714 706 750 790 746C880 742 940 706 1144 706',
].join('');
const TIDE_AREA = `${TIDE_LINE}V1200H-120Z`;
const MOON = 'cx="716" cy="290" r="92"';
const DISC = 'cx="512" cy="512" r="512"';

function drawStops(colors) {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

function drawBubbles({ highlight }) {
  return `<g fill="${highlight}" fill-opacity="0.2" stroke="${highlight}" stroke-opacity="0.7" stroke-width="8">
    <circle cx="196" cy="560" r="26"/><circle cx="290" cy="716" r="44"/>
  </g>`;
}

function drawGloss({ highlight }) {
  return `<path d="M96 408C150 392 186 372 240 374M486 584C548 580 586 598 594 642" fill="none"
    stroke="${highlight}" stroke-opacity="0.85" stroke-width="24" stroke-linecap="round"/>`;
}

function drawGrains({ highlight, outline }) {
  const grains = Array.from({ length: 900 }, (_, index) => {
    const [x, y] = [index, index + 0.3].map((seed) => CANVAS_SIZE * hashNumber(seed));
    const radius = 2.5 + 4 * hashNumber(index + 0.6);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${index % 2 ? highlight : outline}"/>`;
  });
  return `<g fill-opacity="0.5">${grains.join('')}</g>`;
}

function drawChromeBands({ outline, shade, highlight }) {
  const drawBand = (offset, width, color, blur) => `
    <filter id="blur${offset}" y="-1" height="3"><feGaussianBlur stdDeviation="${blur}"/></filter>
    <path d="${TIDE_LINE}" transform="translate(${-0.4 * offset} ${offset})" fill="none"
      stroke="${color}" stroke-width="${width}" filter="url(#blur${offset})"/>`;
  return [
    drawBand(150, 120, shade, 26),
    drawBand(104, 40, outline, 18),
    drawBand(52, 60, highlight, 4),
    drawBand(290, 70, highlight, 28),
  ].join('');
}

const DETAIL_DRAWERS = {
  water: drawBubbles,
  honey: drawGloss,
  sand: drawGrains,
  mercury: drawChromeBands,
};

function scaleAboutCenter(content, scale) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

function clipToShape(content, shape) {
  return `<clipPath id="frame">${shape}</clipPath><g clip-path="url(#frame)">${content}</g>`;
}

/** The square, opaque icon. */
export function drawIcon(materialId) {
  const palette = PALETTES.light[materialId];
  const darkPalette = PALETTES.dark[materialId];
  return `
    <radialGradient id="sky" cx="0.42" cy="0.62" r="0.8">
      ${drawStops([darkPalette.gradient[0], darkPalette.background])}
    </radialGradient>
    <linearGradient id="body" x2="0" y2="0.82">${drawStops(palette.gradient)}</linearGradient>
    <linearGradient id="moon" x2="0" y2="1">${drawStops([palette.highlight, palette.glow])}</linearGradient>
    <clipPath id="tide"><path d="${TIDE_AREA}"/></clipPath>
    <rect width="1024" height="1024" fill="${darkPalette.background}"/>
    <rect width="1024" height="1024" fill="url(#sky)" opacity="0.75"/>
    <circle ${MOON} fill="url(#moon)"/>
    <path d="${TIDE_AREA}" fill="url(#body)"/>
    <g clip-path="url(#tide)">
      ${DETAIL_DRAWERS[materialId](palette)}
      <path d="${TIDE_LINE}" fill="none" stroke="${palette.glow}" stroke-width="40"/>
    </g>`;
}

/** The icon in a disc whose diameter is `scale` times the canvas. */
export function drawRoundIcon(materialId, scale) {
  return scaleAboutCenter(clipToShape(drawIcon(materialId), `<circle ${DISC}/>`), scale);
}

export function drawRoundedSquareIcon(materialId) {
  return clipToShape(drawIcon(materialId), '<rect width="1024" height="1024" rx="230"/>');
}

/** The round icon in white on transparent. */
export function drawSilhouette(scale) {
  const shapes = `<path d="${TIDE_AREA}" fill="white"/><circle ${MOON} fill="white"/>
    <circle ${DISC} fill="none" stroke="white" stroke-width="120"/>`;
  return scaleAboutCenter(clipToShape(shapes, `<circle ${DISC}/>`), scale);
}
