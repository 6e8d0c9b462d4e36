import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/timeRange';
import { buildInterview } from '../buildInterview';
import { relaunchApp, renderApp } from '../renderApp';
import { advanceTime, pressButton, returnToForeground } from '../userActions';

/** Ends at 11:20 UTC, two minutes after the launch. */
const INTERVIEW = buildInterview({ company: 'Fernway', startUtc: '2027-05-12T10:20:00.000Z' });
const ONE_MINUTE_AFTER_END_UTC = '2027-05-12T11:21:00.000Z';

it.each([
  [
    'after a relaunch',
    services => {
      jest.setSystemTime(Date.parse(ONE_MINUTE_AFTER_END_UTC));
      return relaunchApp(services);
    },
  ],
  ['on returning to the foreground', () => returnToForeground(ONE_MINUTE_AFTER_END_UTC)],
  [
    'while the app stays open',
    async () => {
      await advanceTime(MINUTE_MS);
      await advanceTime(MINUTE_MS);
    },
  ],
])('moves an ended interview from Upcoming to History %s', async (_description, passEndTime) => {
  const services = await renderApp({ interviews: [INTERVIEW] });

  await passEndTime(services);

  expect(screen.getByText('No upcoming interviews')).toBeOnTheScreen();
  await pressButton('History');
  expect(screen.getByText('Fernway')).toBeOnTheScreen();
});

it('keeps an interview in Upcoming until it ends', async () => {
  await renderApp({ interviews: [INTERVIEW] });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Fernway')).toBeOnTheScreen();
  await pressButton('History');
  expect(screen.getByText('No past interviews yet')).toBeOnTheScreen();
});
