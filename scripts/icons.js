// Draws the icon, the adaptive icon and the splash from assets/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { chromiumOptions } from './chromium.js';

// Android masks both to a circle of about two thirds, so the bob is drawn smaller there.
const bobAlone = (scale) =>
  `#ground { display: none } #bob { transform: scale(${scale}); transform-origin: center }`;
const PICTURES = { icon: '', 'adaptive-icon': bobAlone(0.68), splash: bobAlone(0.8) };

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, style] of Object.entries(PICTURES)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
