import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../test/buildInterview';
import { importInvitation } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { readStoredInterviews } from '../../../../test/seedStorage';
import { pressButton, pressByRole } from '../../../../test/userActions';

const SAVED_INTERVIEW = buildInterview({
  company: 'Acme',
  position: 'Designer',
  startUtc: '2027-05-13T08:00:00.000Z',
  meetingId: '123 456 789',
  passcode: '4321',
  notes: 'Bring the portfolio',
  reminderOffsetsMin: [10],
});

const RESCHEDULE = { messageType: 'reschedule', company: 'Acme', startLocal: '2027-05-14T15:30' };

describe('with one saved interview', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ interviews: [SAVED_INTERVIEW] });
  });

  async function saveReschedule() {
    await importInvitation(services, RESCHEDULE);
    await pressButton('Update saved interview');
    await pressButton('Save');
  }

  it('shows what a reschedule would change', async () => {
    await importInvitation(services, RESCHEDULE);

    expect(
      screen.getByLabelText('Starts: from Thu, 13 May · 10:00 to Fri, 14 May · 15:30'),
    ).toBeOnTheScreen();
  });

  it('updates the record and keeps what the message does not mention', async () => {
    await saveReschedule();

    expect(await readStoredInterviews(services.keyValueStore)).toMatchObject([
      {
        id: SAVED_INTERVIEW.id,
        startUtc: '2027-05-14T13:30:00.000Z',
        position: 'Designer',
        meetingId: '123 456 789',
        notes: 'Bring the portfolio',
      },
    ]);
  });

  it('moves the reminders', async () => {
    await saveReschedule();

    expect(services.notificationScheduler.pendingReminders).toMatchObject([
      { fireAtMs: Date.parse('2027-05-14T13:20:00.000Z') },
    ]);
  });

  it('offers to move the calendar event', async () => {
    await pressButton(/Acme/);
    await pressButton('Add to calendar');
    await pressButton('Back');
    await saveReschedule();

    await pressButton(/^Update/);

    expect(services.systemCalendar.events).toMatchObject([
      { startMs: Date.parse('2027-05-14T13:30:00.000Z') },
    ]);
  });

  it('flags the old passcode when the meeting ID changes', async () => {
    await importInvitation(services, { ...RESCHEDULE, meetingId: '987 654 321' });

    await pressButton('Update saved interview');

    expect(screen.getByRole('button', { name: 'Passcode looks right' })).toBeOnTheScreen();
  });

  it('adds a second record on request', async () => {
    await importInvitation(services, RESCHEDULE);

    await pressButton('Add as a new interview');
    await pressButton('Save');

    expect(await readStoredInterviews(services.keyValueStore)).toHaveLength(2);
  });

  it.each([
    ['reschedule', 'Update saved interview'],
    ['invitation', 'Add as a new interview'],
  ])(
    'for another time in a message of type %s, puts "%s" first',
    async (messageType, expectedLabel) => {
      await importInvitation(services, { ...RESCHEDULE, messageType });

      const [mainButton] = screen.getAllByRole('button', { name: /interview$/ });
      expect(mainButton).toHaveTextContent(expectedLabel);
    },
  );

  it('opens the saved interview for an exact repeat', async () => {
    await importInvitation(services, { company: 'Acme', startLocal: '2027-05-13T10:00' });

    await pressButton('Open saved interview');

    expect(screen.getByText('Bring the portfolio')).toBeOnTheScreen();
  });

  it('marks it cancelled after a cancellation', async () => {
    await importInvitation(services, { messageType: 'cancellation', company: 'Acme' });

    await pressButton('Mark as cancelled');

    expect(await readStoredInterviews(services.keyValueStore)).toMatchObject([
      { outcome: 'cancelled' },
    ]);
  });

  it('says so when a cancellation matches nothing', async () => {
    await importInvitation(services, { messageType: 'cancellation', company: 'Globex' });

    expect(screen.getByText('This looks like a cancellation')).toBeOnTheScreen();
  });
});

describe('with several matches', () => {
  beforeEach(async () => {
    const finalRound = buildInterview({ round: 'Final', startUtc: '2027-05-20T08:00:00.000Z' });
    const services = await renderApp({ interviews: [SAVED_INTERVIEW, finalRound] });
    await importInvitation(services, RESCHEDULE);
    await pressByRole('radio', 'Acme · Final');
  });

  it('updates the interview that the user picks', async () => {
    await pressButton('Update saved interview');

    expect(screen.getByLabelText('Round')).toHaveDisplayValue('Final');
  });

  it('starts the next message without a selection', async () => {
    await pressButton('Close');

    await pressButton('Extract');

    expect(screen.getByRole('radio', { name: 'Acme · Final' })).not.toBeChecked();
  });
});

it('flags the old address when an on-site interview moves online', async () => {
  const onsiteInterview = buildInterview({ platform: 'onsite', location: '1 Main Street' });
  const services = await renderApp({ interviews: [onsiteInterview] });
  await importInvitation(services, { ...RESCHEDULE, platform: 'zoom' });

  await pressButton('Update saved interview');

  expect(screen.getByRole('button', { name: 'Location looks right' })).toBeOnTheScreen();
});
