// Draws the app's icons: npx tsx frontend/scripts/drawIcons.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palette } from '../constants/tokens.ts';

/** A vase in a mitred frame, on a square of 100. */
const emblem = (ink) => `
  <g fill="none" stroke="${ink}" stroke-linejoin="round">
    <rect x="24" y="19" width="52" height="62" rx="1" stroke-width="2.4"/>
    <path d="M30 25H70V75H30ZM24 19L30 25M76 19L70 25M24 81L30 75M76 81L70 75" stroke-width="0.9"/>
  </g>
  <path fill="${ink}" d="M44 32.5H56V34C54 35 53.3 36.5 53.3 38.5C53.3 42.5 61.5 43 61.5 50.5
    C61.5 56 55 61 54.3 65L56 67V68H44V67L45.7 65C45 61 38.5 56 38.5 50.5
    C38.5 43 46.7 42.5 46.7 38.5C46.7 36.5 46 35 44 34Z"/>`;

const ground = `<rect width="100" height="100" fill="${palette.green}"/>`;
const scaled = (scale, drawing) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;

const PICTURES = [
  { file: 'assets/icon.png', size: 1024, drawing: ground + emblem(palette.gold) },
  // Android masks all but a central circle.
  { file: 'assets/adaptive-icon.png', size: 1024, drawing: scaled(0.7, emblem(palette.gold)) },
  { file: 'assets/splash.png', size: 1024, drawing: scaled(0.8, emblem(palette.green)) },
  { file: 'public/icon.png', size: 512, drawing: ground + emblem(palette.gold) },
];

for (const { file, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${file}`, import.meta.url)));
}
