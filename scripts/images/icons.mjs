import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MATERIAL_IDS, PALETTES } from './palettes.mjs';

const TIDE = 'M0 300H220C380 300 300 500 460 500H540C700 500 620 700 780 700H1024V1024H0Z';

function drawIcon(materialId) {
  const stops = PALETTES.light[materialId].gradient.map(
    (color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="body" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="1024" height="1024" fill="${PALETTES.dark[materialId].background}"/>
    <path d="${TIDE}" fill="url(#body)"/>`;
}

function clipToCircle(content, scale) {
  return `<clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" clip-path="url(#circle)">${content}</g>`;
}

function renderSvg(content, size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  return sharp(Buffer.from(svg)).resize(size);
}

export async function generateIcons(outputDirectory, logoPath) {
  const writeIcon = (name, image) => image.toFile(path.join(outputDirectory, `${name}.png`));
  const backgroundColors = {};
  for (const materialId of MATERIAL_IDS) {
    const icon = drawIcon(materialId);
    backgroundColors[materialId] = PALETTES.dark[materialId].background;
    await writeIcon(`icon-${materialId}`, renderSvg(icon, 1024).removeAlpha());
    await writeIcon(`preview-${materialId}`, renderSvg(icon, 192));
    await writeIcon(`adaptive-foreground-${materialId}`, renderSvg(clipToCircle(icon, 0.55), 1024));
  }
  const silhouette = `<path d="${TIDE}" fill="#FFFFFF"/>`;
  const mark = clipToCircle(drawIcon('water'), 1);
  await writeIcon('adaptive-monochrome', renderSvg(clipToCircle(silhouette, 0.55), 1024));
  await writeIcon('notification', renderSvg(clipToCircle(silhouette, 0.9), 96));
  await writeIcon('splash-light', renderSvg(mark, 1024));
  await writeIcon('splash-dark', renderSvg(mark, 1024));
  await renderSvg(mark, 256).toFile(logoPath);
  await writeFile(
    path.join(outputDirectory, 'backgroundColors.json'),
    `${JSON.stringify(backgroundColors, null, 2)}\n`,
  );
}
