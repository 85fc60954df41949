// Renders assets/drawings into the bitmaps that the phone needs.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.js';

const IMAGES = [
  { file: 'backdrop.jpg', drawing: 'backdrop', width: 390, height: 844 },
  // Android crops an adaptive icon to its middle, so the mark keeps a wide margin.
  { file: 'mark.png', drawing: 'mark', width: 1024, height: 1024 },
  // Android draws only its outline, in the status bar.
  { file: 'notification.png', drawing: 'mark', width: 96, height: 96, css: 'scale:1.7' },
  {
    file: 'icon.png',
    drawing: 'mark',
    width: 1024,
    height: 1024,
    css: 'background:#E4F1F8;scale:1.45',
  },
];

const browser = await chromium.launch(launchOptions);
for (const { file, drawing, width, height, css = '' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width, height } });
  const svg = readFileSync(`assets/drawings/${drawing}.svg`, 'utf8');
  await page.setContent(
    `<style>body{margin:0;overflow:hidden}svg{display:block;${css}}</style>${svg}`,
  );
  await page.screenshot({ path: `assets/images/${file}`, omitBackground: true });
}
await browser.close();
