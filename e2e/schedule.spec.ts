import { expect, test, type Locator, type Page } from '@playwright/test';
import { SAMPLE_NOW_MS } from '../dev/sampleClock';
import { createSampleInterviews } from '../dev/sampleData';
import type { Interview } from '../src/domain/interview';
import { HOUR_MS } from '../src/domain/timeRange';
import { buildInterview } from '../test/buildInterview';
import { FakeKeyValueStore } from '../test/fakes/FakeKeyValueStore';
import { seedStorage } from '../test/seedStorage';
import { openApp } from './appPage';

const SWIPE_STEP_COUNT = 10;
const SWIPE_LEFT = { x: -140, y: 0 };
const SWIPE_RIGHT = { x: 140, y: 0 };
const SWIPE_UP = { x: 0, y: -250 };

/** A release in motion starts a fling, and Chromium discards the tap that stops a fling. */
const REST_BEFORE_RELEASE_MS = 200;

/** About three screens of rows. */
const MAX_MOUNTED_ROW_COUNT = 40;

async function launchApp(page: Page, interviews: Interview[]): Promise<void> {
  const keyValueStore = new FakeKeyValueStore();
  await seedStorage(keyValueStore, { interviews });
  await openApp(page);
  // While it loads, the app removes keys that are not part of its current generation.
  await page.getByText('No upcoming interviews').waitFor();
  await page.evaluate(
    entries => window.previewServices.keyValueStore.setMany(entries),
    Object.fromEntries(keyValueStore.entries),
  );
  await page.reload();
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Sends touch events, because a mouse drag would also press the element. */
async function swipeElement(element: Locator, distance: { x: number; y: number }): Promise<void> {
  await element.tap({ trial: true });
  const { x, y, width, height } = (await element.boundingBox())!;
  const session = await element.page().context().newCDPSession(element.page());
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const progress = stepIndex / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + distance.x * progress, y: y + height / 2 + distance.y * progress },
      ],
    });
  }
  await element.page().waitForTimeout(REST_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('swipes', () => {
  test.beforeEach(({ page }) => launchApp(page, createSampleInterviews('en')));

  test('a swipe to the left deletes an interview after a confirmation', async ({ page }) => {
    await swipeElement(getButton(page, /Halden Robotics/), SWIPE_LEFT);
    await getButton(page, 'Delete').tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();

    await expect(getButton(page, /Orchard Bank/)).not.toContainText('Conflict');
    await expect(page.getByText('Halden Robotics')).toHaveCount(0);
  });

  test('a swipe to the right copies the meeting ID', async ({ page }) => {
    await swipeElement(getButton(page, /Halden Robotics/), SWIPE_RIGHT);
    // The first button belongs to the large card.
    await getButton(page, 'Copy ID').nth(1).tap();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('284119605772');
  });

  test('a swipe closes the card that was open', async ({ page }) => {
    await swipeElement(getButton(page, /Orchard Bank/), SWIPE_LEFT);
    await getButton(page, 'Delete').waitFor();

    await swipeElement(getButton(page, /Halden Robotics/), SWIPE_RIGHT);

    await expect(getButton(page, 'Delete')).toHaveCount(0);
  });

  test('a vertical swipe on a card scrolls the list', async ({ page }) => {
    await swipeElement(getButton(page, /Orchard Bank/), SWIPE_UP);

    await expect(getButton(page, /Larkspur/)).toBeInViewport({ ratio: 1 });
  });

  test('a swipe on a History row opens the form', async ({ page }) => {
    await page.getByRole('tab', { name: 'History' }).tap();

    await swipeElement(getButton(page, /Quill & Rowe/), SWIPE_LEFT);
    await getButton(page, 'Edit').tap();

    await expect(page.getByRole('textbox', { name: 'Company' })).toHaveValue('Quill & Rowe');
  });

  for (const [distance, expectedMonth] of [
    [SWIPE_LEFT, 'June 2027'],
    [SWIPE_RIGHT, 'April 2027'],
  ] as const) {
    test(`a swipe on the month grid shows ${expectedMonth}`, async ({ page }) => {
      await page.getByRole('tab', { name: 'Calendar' }).tap();

      await swipeElement(page.getByRole('radio', { name: 'Thu, 13 May' }), distance);

      await expect(page.getByRole('heading', { name: expectedMonth })).toBeVisible();
      await expect(page.getByRole('radio').first()).toBeInViewport({ ratio: 0.99 });
      await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 0.99 });
    });
  }
});

test.describe('with 2,000 interviews', () => {
  const interviews = Array.from({ length: 2_000 }, (_, index) =>
    buildInterview({
      company: `Company ${index}`,
      startUtc: new Date(SAMPLE_NOW_MS + (index - 1_000) * 8 * HOUR_MS).toISOString(),
    }),
  );

  test.beforeEach(({ page }) => launchApp(page, interviews));

  /** The list's height is an estimate until its last rows have been measured. */
  async function scrollToLastRow(lastRow: Locator): Promise<void> {
    await lastRow.page().mouse.move(200, 500);
    await expect(async () => {
      await lastRow.page().mouse.wheel(0, 1_000_000);
      await expect(lastRow).toBeInViewport({ timeout: 1_000 });
    }).toPass();
  }

  for (const [tabName, lastRowName] of [
    ['Upcoming', /^Company 1999\b/],
    ['History', /^Company 0\b/],
  ] as const) {
    test(`${tabName} mounts only the rows near the viewport`, async ({ page }) => {
      await page.getByRole('tab', { name: tabName }).tap();

      await scrollToLastRow(getButton(page, lastRowName));

      expect(await getButton(page, /Company \d+/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    });
  }

  test('the zone sheet mounts only the rows near the viewport', async ({ page }) => {
    await getButton(page, 'Display time zone: Berlin').tap();

    await scrollToLastRow(page.getByRole('radio', { name: /^Z[uü]rich/ }));

    expect(await page.getByRole('radio').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('a recycled card does not keep the open actions of another interview', async ({ page }) => {
    await swipeElement(getButton(page, /^Company 1001\b/), SWIPE_LEFT);
    await getButton(page, 'Delete').waitFor();

    await scrollToLastRow(getButton(page, /^Company 1999\b/));

    await expect(getButton(page, 'Delete')).toHaveCount(0);
  });
});
