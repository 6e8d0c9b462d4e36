import type { Page } from '@playwright/test';
import { SAMPLE_NOW_MS } from '../dev/sampleClock';
import type { Language } from '../src/domain/language';
import { en } from '../src/i18n/en';
import { zh } from '../src/i18n/zh';

const LOCALES = { en: 'en-GB', zh: 'zh-CN' };

/** Opens the app alone, with empty storage, and returns the actions of a user. */
export async function openApp(
  page: Page,
  language: Language = 'en',
  now: number | string = SAMPLE_NOW_MS,
) {
  const strings = { en, zh }[language];
  await page.clock.setSystemTime(now);
  await page.goto(`/app.html?locale=${LOCALES[language]}`);

  function getButton(name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
  }

  function getInput(name: string) {
    return page.getByRole('textbox', { name, exact: true });
  }

  /** Screens below the current one stay in the DOM. */
  function getVisibleText(text: string | RegExp) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async function chooseFile(buttonName: string, filePath: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(buttonName).click();
    await (await fileChooser).setFiles(filePath);
  }

  function openImport() {
    const { add, pasteInvitation } = strings.schedule.upcoming;
    return getButton(add).or(getButton(pasteInvitation)).click();
  }

  async function extractText(text: string) {
    await openImport();
    await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
    await getButton(strings.importing.paste).click();
    await getButton(strings.importing.extract).click();
  }

  async function extractScreenshot(filePath: string) {
    await openImport();
    await chooseFile(strings.importing.chooseScreenshot, filePath);
    await getButton(strings.importing.extract).click();
  }

  async function saveForm() {
    await getButton(strings.edit.save).click();
    await getVisibleText(strings.detail.title).waitFor();
  }

  function readSystemState() {
    return page.evaluate(() => {
      const { notificationScheduler, systemCalendar } = window.previewServices;
      return {
        reminderTimes: notificationScheduler.pendingReminders.map(({ fireAtMs }) =>
          new Date(fireAtMs).toISOString(),
        ),
        eventStarts: systemCalendar.events.map(({ startMs }) => new Date(startMs).toISOString()),
      };
    });
  }

  return {
    strings,
    getButton,
    getInput,
    getVisibleText,
    chooseFile,
    extractText,
    extractScreenshot,
    saveForm,
    readSystemState,
  };
}
