import type { Page } from '@playwright/test';
import { SAMPLE_NOW_MS } from '../dev/sampleClock';

/** Sheets and lists measure their content over several frames before they are in position. */
const LAYOUT_FRAME_COUNT = 20;

export async function listStoryIds(page: Page): Promise<string[]> {
  await page.goto('/stories.html');
  await page.getByRole('link').first().waitFor();
  return page.getByRole('link').allTextContents();
}

export async function openStory(page: Page, storyId: string, language = 'en'): Promise<void> {
  await page.clock.setSystemTime(SAMPLE_NOW_MS);
  await page.goto(`/stories.html?language=${language}#${storyId}`);
  await page.evaluate(async frameCount => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}
