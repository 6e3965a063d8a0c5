// Draws the app's icons. The shapes are those of components/ui/logo.tsx, in a square of side 1.
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

const [BLUE, SKY, WHITE, BLACK] = ['#3568b8', '#9dbdf5', '#ffffff', '#000000'];

const box = (x, y, width, height, corner, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

const cards = (back, front, letter) => `
  <g transform="rotate(-12 .37 .52)">${box(0.06, 0.12, 0.62, 0.8, 0.15, back)}</g>
  <g transform="rotate(10 .61 .49) translate(.28 .06)">
    ${box(0, 0, 0.66, 0.86, 0.16, front)}
    ${box(0.13, 0.2, 0.4, 0.12, 0.06, letter)}${box(0.27, 0.2, 0.12, 0.46, 0.06, letter)}
  </g>`;

const centred = (share, shapes) =>
  `<g transform="translate(.5 .5) scale(${share}) translate(-.5 -.5)">${shapes}</g>`;

const onBlue = cards(SKY, WHITE, BLUE);
/** Android may crop an adaptive icon, and the splash's picture, to a disc 61% as wide. */
const ADAPTIVE_SHARE = 0.48;
const stencil = centred(ADAPTIVE_SHARE, cards('#808080', WHITE, BLACK));

const PICTURES = [
  ['assets/icon.png', 1024, box(0, 0, 1, 1, 0, BLUE) + centred(0.66, onBlue)],
  ['assets/adaptive-icon.png', 1024, centred(ADAPTIVE_SHARE, onBlue)],
  [
    'assets/monochrome-icon.png',
    432,
    `<mask id="m">${stencil}</mask><g mask="url(#m)">${box(0, 0, 1, 1, 0, WHITE)}</g>`,
  ],
  ['public/favicon.png', 48, box(0, 0, 1, 1, 0.2, BLUE) + centred(0.78, onBlue)],
  ['public/apple-touch-icon.png', 180, box(0, 0, 1, 1, 0, BLUE) + centred(0.66, onBlue)],
];

for (const [path, side, shapes] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 1 1">${shapes}</svg>`;
  await writeFile(path, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
}
