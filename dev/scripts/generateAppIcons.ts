import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const BACKGROUND = `<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#2B95FF"/><stop offset="1" stop-color="#0062DB"/></linearGradient>`;

/** A position dot, the dashed target line and a pin, on a 1024-unit square. */
function drawMark(lineColour: string): string {
  return `
    <path d="M345 738 L560 668" stroke="${lineColour}" stroke-width="40" stroke-linecap="round" stroke-dasharray="34 66"/>
    <circle cx="250" cy="770" r="52" fill="none" stroke="#FFF" stroke-width="32"/>
    <path fill="#FFF" fill-rule="evenodd" d="M640 672 C640 672 450 508 450 370 A190 190 0 0 1 830 370 C830 508 640 672 640 672Z M640 292 a76 76 0 1 0 0 152 a76 76 0 1 0 0 -152Z"/>`;
}

function writeImage(fileName: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${BACKGROUND}${content}</svg>`;
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}

const mark = drawMark('#FFB08F');
writeImage('icon.png', `<rect width="1024" height="1024" fill="url(#blue)"/>${mark}`);
// Android shows only a circle of about 60% of the adaptive icon and 66% of the splash icon.
writeImage('adaptive-icon.png', `<g transform="translate(205 205) scale(0.6)">${mark}</g>`);
writeImage(
  'splash-icon.png',
  `<circle cx="512" cy="512" r="512" fill="url(#blue)"/><g transform="translate(92 92) scale(0.82)">${mark}</g>`,
);
