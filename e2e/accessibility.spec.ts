import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { openApp } from './appPage';
import { listStoryIds, openStory } from './storyPage';

declare const window: { axe: typeof axe };

const SHARD_COUNT = 4;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => page.addInitScript(axe.source));

async function findSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

test('the tabs have no serious violation', async ({ page }) => {
  const app = await openApp(page);
  await app.getVisibleText('No upcoming interviews').waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
  test(`no story has a serious violation (${shardIndex + 1} of ${SHARD_COUNT})`, async ({
    page,
  }) => {
    test.slow();
    const storyIds = await listStoryIds(page);

    for (const storyId of storyIds.filter((_id, index) => index % SHARD_COUNT === shardIndex)) {
      await openStory(page, storyId);
      expect.soft(await findSeriousViolations(page), storyId).toEqual([]);
    }
  });
}
