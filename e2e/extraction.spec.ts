import { expect, test } from '@playwright/test';
import path from 'node:path';
import { CORPUS_DIRECTORY, loadCorpus } from '../bench/extraction/corpus';
import { openApp } from './appPage';

const SENTENCE =
  'Frontend Engineer interview at Acme, 12 May 14:00 Beijing time, Tencent Meeting ID 123 456 789';
const BEFORE_INTERVIEW = '2027-05-10T08:00:00Z';

function getCorpusCase(caseId: string) {
  return loadCorpus().filter(({ id }) => id === caseId)[0];
}

test('a pasted sentence prefills the form', async ({ page }) => {
  const app = await openApp(page, 'en', BEFORE_INTERVIEW);

  await app.extractText(SENTENCE);

  await expect(app.getInput('Company')).toHaveValue('Acme');
  await expect(app.getInput('Position')).toHaveValue('Frontend Engineer');
  await expect(app.getButton(/^Starts/)).toContainText('Wed, 12 May · 14:00');
  await expect(app.getButton(/^Time zone/)).toContainText('Shanghai');
  await expect(app.getButton(/^Platform/)).toContainText('Tencent Meeting');
  await expect(app.getInput('Meeting ID')).toHaveValue('123 456 789');
});

for (const { name, language, text, referenceTime, expectedCompany } of [
  {
    name: 'sentence',
    language: 'en',
    text: SENTENCE,
    referenceTime: BEFORE_INTERVIEW,
    expectedCompany: 'Acme',
  },
  {
    ...getCorpusCase('dev-en-001'),
    name: 'Zoom e-mail',
    language: 'en',
    expectedCompany: 'Datadog',
  },
  {
    ...getCorpusCase('dev-zh-002'),
    name: '腾讯会议 e-mail',
    language: 'zh',
    expectedCompany: '澄湾机器人',
  },
] as const) {
  test(`a saved ${name} is in Upcoming after a reload`, async ({ page }) => {
    const app = await openApp(page, language, referenceTime);
    await app.extractText(text);
    await app.saveForm();

    await page.reload();

    await expect(app.getButton(new RegExp(expectedCompany))).toBeVisible();
  });
}

for (const { language, caseId, expectedCompany, expectedStart } of [
  {
    language: 'en',
    caseId: 'dev-en-079',
    expectedCompany: 'ZENTARA BPO',
    expectedStart: 'Tue, 19 Jan · 14:15',
  },
  {
    language: 'zh',
    caseId: 'dev-zh-072',
    expectedCompany: '网易',
    expectedStart: '9月13日 周一 · 14:00',
  },
] as const) {
  test(`a screenshot in language ${language} prefills the form`, async ({ page }) => {
    const app = await openApp(page, language, getCorpusCase(caseId).referenceTime);

    await app.extractScreenshot(path.join(CORPUS_DIRECTORY, 'screenshots', `${caseId}.jpg`));

    await expect(app.getInput(app.strings.common.fields.company)).toHaveValue(expectedCompany);
    await expect(app.getVisibleText(expectedStart)).toBeVisible();
  });
}
