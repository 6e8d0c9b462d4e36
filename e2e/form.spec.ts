import { expect, test } from '@playwright/test';
import { openApp } from './appPage';

test('Save scrolls the first error into view', async ({ page }) => {
  const app = await openApp(page);
  await app.getButton('Enter manually').click();
  await app.getInput('Notes').fill('The last field of the form');
  await expect(app.getInput('Company')).not.toBeInViewport();

  await app.getButton('Save').click();

  await expect(app.getVisibleText('Enter the company.')).toBeInViewport();
});

test('a sheet opens again after its backdrop closed it', async ({ page }) => {
  const app = await openApp(page);
  await app.getButton('Enter manually').click();
  await app.getButton(/^Duration/).click();
  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  await page.touchscreen.tap(200, 100);
  await expect(app.getButton('Done')).toHaveCount(0);

  await app.getButton(/^Duration/).click();

  await expect(app.getButton('Done')).toBeInViewport();
});

test('an inline picker sets the start through its sheet', async ({ page }) => {
  const app = await openApp(page);
  await app.getButton('Enter manually').click();
  await app.getButton(/^Starts/).click();

  await page.getByLabel('Wall time').fill('2027-05-20T09:30');
  await app.getButton('Done').click();

  await expect(app.getButton(/^Starts/)).toContainText('Thu, 20 May · 09:30');
});
