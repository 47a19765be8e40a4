// The Tidestep mark: three wave crests that step down. Each function returns SVG markup.
import { hashNumber, PALETTES } from './appSource.mjs';

export const CANVAS_SIZE = 1024;

// One wave, with its tip at the origin. It reaches past the canvas of an adaptive icon.
const WAVE_BACK = 'M-1200 290H-860C-560 290 -420 190 -310 92C-216 8 -100 -44 0 0';
const WAVE_FACE = 'C-112 44 -126 226 60 282';
const WAVE_TAIL = 'C180 318 330 306 520 306';

const WAVES = [
  { tip: '396 222', path: `${WAVE_BACK}${WAVE_FACE}V1100H-1200Z` },
  { tip: '616 410', path: `${WAVE_BACK}${WAVE_FACE}V1100H-1200Z` },
  { tip: '836 598', path: `${WAVE_BACK}${WAVE_FACE}${WAVE_TAIL}V1100H-1200Z` },
];

const DISC = '<circle cx="512" cy="512" r="512"/>';

function drawBackStroke(color, width, attributes = '') {
  return `<path d="${WAVE_BACK}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

function drawFoam({ highlight }) {
  return `<path d="M-470 204C-330 120 -250 -80 0 -30V0C-170 -14 -250 110 -470 204Z"
    fill="${highlight}" opacity="0.85"/>`;
}

function drawGloss({ highlight }) {
  return `<path d="M-290 146C-236 96 -196 62 -140 46" fill="none" stroke="${highlight}"
    stroke-width="24" stroke-linecap="round" stroke-dasharray="1 42 200" opacity="0.85"/>`;
}

function drawGrains({ highlight, outline }) {
  const grains = Array.from({ length: 1100 }, (_, index) => {
    const x = -1100 + 1600 * hashNumber(index);
    const y = -20 + 720 * hashNumber(index + 0.3);
    const radius = 2 + 3.5 * hashNumber(index + 0.6);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${index % 2 ? highlight : outline}"/>`;
  });
  return `<g fill-opacity="0.45">${grains.join('')}</g>`;
}

function drawChromeBands({ outline, highlight }) {
  return [
    drawBackStroke(highlight, 110, 'transform="translate(40 230)" filter="url(#blur)"'),
    drawBackStroke(outline, 62, 'transform="translate(20 56)" filter="url(#blur)"'),
    drawBackStroke(highlight, 76, 'opacity="0.92"'),
  ].join('');
}

const DRAW_DETAIL_BY_MATERIAL = {
  water: drawFoam,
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

function drawSky({ background, gradient }) {
  return `<linearGradient id="sky" x1="0.8" y1="0" x2="0.4" y2="1">
      <stop stop-color="${gradient[1]}" stop-opacity="0.14"/>
      <stop offset="1" stop-color="${gradient[1]}" stop-opacity="0.5"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="${background}"/>
    <rect width="1024" height="1024" fill="url(#sky)"/>`;
}

/** The waves on a transparent background, with the square icon at `scale` times the canvas. */
export function drawWaves(materialId, scale) {
  const palette = PALETTES.light[materialId];
  const waves = WAVES.map(
    ({ tip, path }, index) => `<g transform="translate(${tip})">
      <clipPath id="wave${index}"><path d="${path}"/></clipPath>
      <path d="${path}" fill="${palette.gradient[index]}"/>
      <g clip-path="url(#wave${index})">
        ${drawBackStroke(palette.glow, 130, 'opacity="0.4" filter="url(#blur)"')}
        ${DRAW_DETAIL_BY_MATERIAL[materialId](palette)}
      </g>
    </g>`,
  );
  const blurFilter =
    '<filter id="blur" y="-1" width="2" height="3"><feGaussianBlur stdDeviation="34"/></filter>';
  return blurFilter + scaleAboutCenter(waves.join(''), scale);
}

export function drawSquareIcon(materialId, colorScheme = 'dark') {
  return drawSky(PALETTES[colorScheme][materialId]) + drawWaves(materialId, 1);
}

export function drawRoundedSquareIcon(materialId) {
  return clipToShape(drawSquareIcon(materialId), '<rect width="1024" height="1024" rx="230"/>');
}

export function drawRoundIcon(materialId, colorScheme) {
  return clipToShape(drawSquareIcon(materialId, colorScheme), DISC);
}

/** The round icon in white, with transparent gaps between the waves. */
export function drawSilhouette(scale) {
  const waves = WAVES.map(
    ({ tip, path }) =>
      `<g transform="translate(${tip})">${drawBackStroke('black', 110)}<path d="${path}" fill="white"/></g>`,
  );
  const ring = `<g fill="none" stroke="white" stroke-width="110">${DISC}</g>`;
  const disc = `<mask id="waves">${waves.join('')}${ring}</mask>
    <g fill="white" mask="url(#waves)">${DISC}</g>`;
  return scaleAboutCenter(disc, scale);
}
