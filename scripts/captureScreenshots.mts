// Usage: npm run screenshots [-- <part of a story id>]
import { chromium, type Browser } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview, type InlineConfig } from 'vite';
import { listStoryIds, openStory } from '../e2e/storyPage';
import { PHONE_METRICS } from '../test/phoneMetrics';
import { findChromiumPath } from './findChromiumPath';

const OUTPUT_DIRECTORY = 'screenshots';

const DEFAULT_VARIANT = {
  name: 'light',
  language: 'en',
  isDark: false,
  viewport: { width: PHONE_METRICS.frame.width, height: PHONE_METRICS.frame.height },
  insets: PHONE_METRICS.insets,
};

const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', isDark: true },
  { ...DEFAULT_VARIANT, name: 'chinese', language: 'zh' },
  {
    ...DEFAULT_VARIANT,
    name: 'narrow',
    viewport: { width: 320, height: 640 },
    insets: { top: 20, bottom: 0, left: 0, right: 0 },
  },
];

async function captureVariant(browser: Browser, baseURL: string, variant: typeof DEFAULT_VARIANT) {
  const { name, language, isDark, viewport, insets } = variant;
  const page = await browser.newPage({
    baseURL,
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: isDark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  page.on('pageerror', error => {
    console.error(`${page.url()}: ${error.message}`);
    process.exitCode = 1;
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const storyFilter = process.argv[2] ?? '';
  const storyIds = (await listStoryIds(page)).filter(storyId => storyId.includes(storyFilter));
  for (const storyId of storyIds) {
    await openStory(page, storyId, language);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${storyId}.png`) });
  }
  console.log(`${storyIds.length} screenshots in ${path.join(OUTPUT_DIRECTORY, name)}`);
}

const buildDirectory = await mkdtemp(path.join(tmpdir(), 'nextround-stories-'));
const viteConfig: InlineConfig = {
  configFile: 'vite.config.mts',
  logLevel: 'error',
  build: { outDir: buildDirectory },
  preview: { port: 0 },
};
await build(viteConfig);
const server = await preview(viteConfig);
const browser = await chromium.launch({ executablePath: findChromiumPath() });
try {
  const [baseURL] = server.resolvedUrls!.local;
  await Promise.all(VARIANTS.map(variant => captureVariant(browser, baseURL, variant)));
} finally {
  await browser.close();
  await server.close();
  await rm(buildDirectory, { recursive: true });
}
