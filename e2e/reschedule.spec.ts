import { expect, test } from '@playwright/test';
import { openApp } from './appPage';

const SCENARIOS = [
  {
    language: 'en',
    company: 'Halden Robotics',
    invitation:
      'Your interview for the Platform Engineer role at Halden Robotics is on 13 May at 10:00 CEST.',
    reschedule:
      'Sorry, we need to reschedule your interview at Halden Robotics from 13 May to 14 May at 15:30 CEST.',
  },
  {
    language: 'zh',
    company: '远岸物流',
    invitation: '【远岸物流】邀请您参加平台工程师岗位的面试，时间：5月13日 16:00（北京时间）。',
    reschedule: '【远岸物流】您原定于5月13日 16:00 的面试改到5月14日 21:30（北京时间）。',
  },
] as const;

for (const { language, company, invitation, reschedule } of SCENARIOS) {
  test(`a reschedule in language ${language} moves the record, its reminders and its event`, async ({
    page,
  }) => {
    const app = await openApp(page, language);
    const { common, detail, importing } = app.strings;
    await app.extractText(invitation);
    await app.saveForm();
    await app.getButton(detail.addToCalendar).click();
    await app.getVisibleText(detail.addedToCalendar).waitFor();
    await app.getButton(common.back).click();

    await app.extractText(reschedule);
    await app.getButton(importing.match.update).click();
    await app.saveForm();
    await page.getByRole('alertdialog').getByRole('button').last().click();
    await app.getButton(common.back).click();

    await expect(app.getButton(new RegExp(company))).toHaveCount(1);
    await expect.poll(app.readSystemState).toEqual({
      reminderTimes: ['2027-05-14T12:30:00.000Z', '2027-05-14T13:20:00.000Z'],
      eventStarts: ['2027-05-14T13:30:00.000Z'],
    });
  });
}
