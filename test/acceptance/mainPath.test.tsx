import { screen, within } from '@testing-library/react-native';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import {
  importInvitation,
  openEmptyForm,
  openImport,
  pickStart,
  pickTimeZone,
} from '../formActions';
import { relaunchApp, renderApp } from '../renderApp';
import { pressButton, typeText } from '../userActions';

// e2e/extraction.spec.ts gets this result from the real server.
const ACME_RESULT = {
  company: 'Acme',
  position: 'Frontend Engineer',
  startLocal: '2027-05-13T14:00',
  timeZone: 'Asia/Shanghai',
  platform: 'tencent_meeting',
  meetingId: '123 456 789',
};

describe('text extraction', () => {
  it('prefills the form', async () => {
    const services = await renderApp();

    await importInvitation(services, ACME_RESULT);

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
    expect(screen.getByLabelText('Position')).toHaveDisplayValue('Frontend Engineer');
    expect(screen.getByText('Thu, 13 May · 14:00')).toBeOnTheScreen();
    expect(screen.getByText('Shanghai (GMT+8)')).toBeOnTheScreen();
    expect(screen.getByText('Tencent Meeting')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meeting ID')).toHaveDisplayValue('123 456 789');
  });

  it('lists the saved interview in Upcoming after a relaunch', async () => {
    const services = await renderApp();
    await importInvitation(services, ACME_RESULT);
    await pressButton('Save');

    await relaunchApp(services);

    expect(screen.getByText('Acme')).toBeOnTheScreen();
  });
});

describe('offline extraction', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.networkMonitor.setIsOnline(false);
    await renderApp({ services });
    await openImport();
    await typeText('Invitation text', 'Interview at Acme');
    await pressButton('Offline – enter manually');
  });

  it('shows the message and keeps the text', () => {
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Invitation text')).toHaveDisplayValue('Interview at Acme');
  });

  it('carries the text into Notes', async () => {
    await pressButton('Enter manually');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Interview at Acme');
  });

  it('sends a retry even while the phone reports no connection', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Review details')).toBeOnTheScreen();
  });
});

describe('an interview that starts during a saved one', () => {
  beforeEach(async () => {
    await renderApp({ interviews: [buildInterview({ startUtc: '2027-05-13T08:00:00.000Z' })] });
    await openEmptyForm();
    await typeText('Company', 'Globex');
    await pickStart('2027-05-13T10:30');
  });

  it('gets a warning in the form', () => {
    expect(screen.getByText('Overlaps with Acme')).toBeOnTheScreen();
  });

  it('gives both cards the conflict badge', async () => {
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getAllByText('Conflict')).toHaveLength(2);
  });
});

it('shows 09:00 in New York as 21:00 in Shanghai', async () => {
  await renderApp({ settings: { displayTimeZone: 'Asia/Shanghai' } });
  await openEmptyForm();
  await typeText('Company', 'Acme');
  await pickStart('2027-07-15T09:00');
  await pickTimeZone('New York');

  await pressButton('Save');

  const [displayColumn, eventColumn] = screen.getAllByRole('group');
  expect(within(displayColumn).getByText('Shanghai · your time')).toBeOnTheScreen();
  expect(within(displayColumn).getByText('21:00')).toBeOnTheScreen();
  expect(within(eventColumn).getByText('New York')).toBeOnTheScreen();
  expect(within(eventColumn).getByText('09:00')).toBeOnTheScreen();
});

it('copies the meeting ID without separators and shows a toast', async () => {
  const { clipboard } = await renderApp({
    interviews: [buildInterview({ meetingId: '123 456 789' })],
  });
  await pressButton(/Acme/);

  await pressButton('Copy ID');

  expect(clipboard.text).toBe('123456789');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
