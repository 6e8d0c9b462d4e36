import { act, screen } from '@testing-library/react-native';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import { renderApp } from '../renderApp';
import { seedStorage } from '../seedStorage';
import { flushUpdates, pressButton, typeText } from '../userActions';

const interview = buildInterview({
  meetingUrl: 'https://zoom.us/j/123456789',
  meetingId: '123 456 789',
  notes: 'Only Detail shows these notes',
});

let services;

beforeEach(async () => {
  services = createFakeServices();
  await seedStorage(services.keyValueStore, { interviews: [interview] });
});

async function pressNotification({ interviewId = interview.id, action = null } = {}) {
  act(() => services.notificationScheduler.pressNotification({ interviewId, action }));
  await flushUpdates();
}

it('opens Detail while the app is running', async () => {
  await renderApp({ services });

  await pressNotification();

  expect(screen.getByText(interview.notes)).toBeOnTheScreen();
});

it('opens Detail from a cold start', async () => {
  await pressNotification();

  await renderApp({ services });

  expect(screen.getByText(interview.notes)).toBeOnTheScreen();
});

it('opens the link with the Open link action, from a cold start', async () => {
  await pressNotification({ action: 'open_link' });

  await renderApp({ services });

  expect(services.linking.openedUrls).toEqual(['https://zoom.us/j/123456789']);
});

it('copies the normalized ID with the Copy ID action', async () => {
  await renderApp({ services });

  await pressNotification({ action: 'copy_id' });

  expect(services.clipboard.text).toBe('123456789');
});

it('says so when the interview has been deleted', async () => {
  await renderApp({ services });

  await pressNotification({ interviewId: buildInterview().id, action: 'open_link' });

  expect(screen.getByText('This interview is gone')).toBeOnTheScreen();
  expect(services.linking.openedUrls).toEqual([]);
});

it('holds the press until storage can be read', async () => {
  services.keyValueStore.failsReads = true;
  await pressNotification();
  await renderApp({ services });

  services.keyValueStore.failsReads = false;
  await pressButton('Retry');

  expect(screen.getByText(interview.notes)).toBeOnTheScreen();
});

it('keeps the text of a form that was open', async () => {
  await renderApp({ services });
  await pressButton(/Acme/);
  await pressButton('Edit');
  await typeText('Position', 'Designer');

  await pressNotification();
  await pressButton('Back');

  expect(screen.getByDisplayValue('Designer')).toBeOnTheScreen();
});
