// Draws the app's icons into assets/ and public/icons/. The pictures are committed, so run this only to change them.
import { launchChromium } from '../e2e/support/chromium.js';
import { DARK, LIGHT } from '../src/utils/theme.js';

/** A Q that holds a tick, on a 100-unit square, `scale` times its full size. */
const mark = (scale, tick = DARK.star) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
     fill="none" stroke="${LIGHT.onHeader}" stroke-width="13" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="49" cy="50" r="39" />
    <path d="M49 89h43" />
    <path d="M32 51l12 12 22-25" stroke="${tick}" stroke-width="11" />
  </g>`;

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${LIGHT.header}" />`;

// Android may crop an adaptive icon or a splash picture to a circle 61% of its width across.
const PICTURES = [
  ['assets/icon.png', 1024, ground(0) + mark(0.62)],
  ['assets/adaptive-icon.png', 1024, mark(0.44)],
  ['assets/monochrome-icon.png', 1024, mark(0.44, LIGHT.onHeader)],
  ['assets/notification-icon.png', 96, mark(0.92, LIGHT.onHeader)],
  ['assets/splash.png', 1024, mark(0.72)],
  ['assets/favicon.png', 96, ground(22) + mark(0.76)],
  ['public/icons/192.png', 192, ground(22) + mark(0.66)],
  ['public/icons/512.png', 512, ground(22) + mark(0.66)],
  ['public/icons/full.png', 512, ground(0) + mark(0.58)],
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const [path, size, shapes] of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${shapes}</svg>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
