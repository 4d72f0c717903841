// Draws the app's icons. Run with `npx tsx scripts/draw-icons.ts`.
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';

const GREEN = '#53C46C';
const ROUTE = `
  <path d="M25 73 37 42 60 59 75 27" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="25" cy="73" r="8" fill="#17692F" stroke="#fff" stroke-width="4"/>
  <circle cx="75" cy="27" r="7" fill="#fff" stroke="#000" stroke-width="6"/>`;
const ground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;

const ICONS = [
  { name: 'icon', width: 1024, art: ground(0) + ROUTE },
  // Android crops this one to its middle two thirds.
  {
    name: 'icon-foreground',
    width: 1024,
    art: `<g transform="translate(19 19) scale(.62)">${ROUTE}</g>`,
  },
  { name: 'logo', width: 512, art: ground(23) + ROUTE },
];

async function draw() {
  const browser = await chromium.launch(launchOptions);
  for (const { name, width, art } of ICONS) {
    const page = await browser.newPage({ viewport: { width, height: width } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${art}</svg>`,
    );
    await page.screenshot({
      path: `apps/mobile/assets/${name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

void draw();
