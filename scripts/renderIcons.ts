import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './browser/chromiumLaunchOptions';
import { PROJECT_DIRECTORY } from './projectDirectory';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');

interface Layer {
  /** A file in assets/source. */
  sourceName: string;
  /** The size of the layer relative to the image. The layer stays centered. */
  scale: number;
}

interface Icon {
  fileName: string;
  sizePx: number;
  /** In paint order. */
  layers: Layer[];
  cornerRadiusPercent?: number;
}

/** Android shows the central 72 dp of the 108 dp layers of an adaptive icon. */
const ADAPTIVE_SCALE = 72 / 108;
const BACKGROUND: Layer = { sourceName: 'background.svg', scale: 1 };
const MARK: Layer = { sourceName: 'mark.svg', scale: 1 };
const MONOCHROME_MARK: Layer = { sourceName: 'mark-monochrome.svg', scale: 1 };

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, layers: [BACKGROUND, MARK] },
  { fileName: 'adaptive-icon.png', sizePx: 512, layers: [{ ...MARK, scale: ADAPTIVE_SCALE }] },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 512,
    layers: [{ ...MONOCHROME_MARK, scale: ADAPTIVE_SCALE }],
  },
  { fileName: 'notification-icon.png', sizePx: 96, layers: [{ ...MONOCHROME_MARK, scale: 1.45 }] },
  { fileName: 'splash-icon.png', sizePx: 512, layers: [BACKGROUND, MARK], cornerRadiusPercent: 23 },
  {
    fileName: 'favicon.png',
    sizePx: 48,
    layers: [BACKGROUND, { ...MARK, scale: 1.2 }],
    cornerRadiusPercent: 23,
  },
];

function createLayerHtml({ sourceName, scale }: Layer): string {
  const svgBase64 = readFileSync(path.join(ASSET_DIRECTORY, 'source', sourceName), 'base64');
  const style = `position: absolute; width: 100%; scale: ${scale}`;
  return `<img style="${style}" src="data:image/svg+xml;base64,${svgBase64}">`;
}

function createIconHtml({ layers, cornerRadiusPercent = 0 }: Icon): string {
  const style = `position: fixed; inset: 0; overflow: hidden; border-radius: ${cornerRadiusPercent}%`;
  return `<div style="${style}">${layers.map(createLayerHtml).join('')}</div>`;
}

async function renderIcons(): Promise<void> {
  await using browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(createIconHtml(icon));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, icon.fileName),
      omitBackground: true,
    });
    console.log(`Wrote assets/${icon.fileName}`);
  }
}

void renderIcons();
