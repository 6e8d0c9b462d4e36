import { act, screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../test/buildInterview';
import { submitInvitation } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { readStoredInterviews } from '../../../../test/seedStorage';
import { pressAndroidBack, pressButton, pressByRole } from '../../../../test/userActions';

/** Opens a Designer interview at Acme, tomorrow at 10:00. */
async function openDetail(overrides = {}, otherInterviews = []) {
  const interview = buildInterview({ position: 'Designer', ...overrides });
  const services = await renderApp({ interviews: [interview, ...otherInterviews] });
  await pressButton(/Designer/);
  return services;
}

describe('fields', () => {
  it('shows one time when both zones have the same offset', async () => {
    await openDetail({ eventTimeZone: 'Europe/Paris' });

    expect(screen.getByText('10:00 – 11:00')).toBeOnTheScreen();
    expect(screen.queryByText('Paris')).toBeNull();
  });

  it('gives each zone its own date', async () => {
    await openDetail({ eventTimeZone: 'Pacific/Honolulu' });

    expect(screen.getByText('Thu, 13 May')).toBeOnTheScreen();
    expect(screen.getByText('Wed, 12 May')).toBeOnTheScreen();
  });

  it('lists the reminders', async () => {
    await openDetail({ reminderOffsetsMin: [10, 60, 1440] });

    expect(screen.getByText('10 min, 1 h and 1 day before')).toBeOnTheScreen();
  });

  it('copies a passcode unaltered', async () => {
    const { clipboard } = await openDetail({ passcode: 'a-B 3' });

    await pressButton('Copy Passcode');

    expect(clipboard.text).toBe('a-B 3');
  });
});

describe('joining', () => {
  it('hands the link to the system', async () => {
    const { linking } = await openDetail({ meetingUrl: 'https://zoom.us/j/1?pwd=a%2Fb' });

    await pressButton('Open link');

    expect(linking.openedUrls).toEqual(['https://zoom.us/j/1?pwd=a%2Fb']);
  });

  it('says so when no app opens the link', async () => {
    const { linking } = await openDetail({ meetingUrl: 'https://zoom.us/j/1' });
    linking.failsOpening = true;

    await pressButton('Open link');

    expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
  });

  it('offers no map for the location of a call', async () => {
    await openDetail({ platform: 'phone', location: '+1 415 555 0134' });

    expect(screen.queryByText('Open map')).toBeNull();
  });

  it('opens the map for an on-site interview', async () => {
    const { linking } = await openDetail({ platform: 'onsite', location: '1 Main Street' });

    await pressButton('Open map');

    expect(linking.openedAddresses).toEqual(['1 Main Street']);
  });
});

it('opens the other interview from the conflict banner', async () => {
  const conflict = buildInterview({
    company: 'Globex',
    startUtc: '2027-05-13T08:30:00.000Z',
    notes: 'Globex notes',
  });
  await openDetail({}, [conflict]);

  await pressButton('Globex');

  expect(screen.getByText('Globex notes')).toBeOnTheScreen();
});

describe('outcome', () => {
  it('is stored when it is marked', async () => {
    const { keyValueStore } = await openDetail();

    await pressButton('Mark outcome');
    await pressByRole('radio', 'Rejected');

    expect(await readStoredInterviews(keyValueStore)).toMatchObject([{ outcome: 'rejected' }]);
  });

  it('can be cleared', async () => {
    const { keyValueStore } = await openDetail({ outcome: 'rejected' });

    await pressButton('Mark outcome');
    await pressButton('Clear outcome');

    expect(await readStoredInterviews(keyValueStore)).toMatchObject([{ outcome: 'pending' }]);
  });
});

describe('Delete', () => {
  it('returns to the list without the interview', async () => {
    await openDetail();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No upcoming interviews')).toBeOnTheScreen();
  });

  it('is cancelled by Android back', async () => {
    const { keyValueStore } = await openDetail();
    await pressButton('Delete');

    await pressAndroidBack();

    expect(screen.queryByText('Delete this interview?')).toBeNull();
    expect(await readStoredInterviews(keyValueStore)).toHaveLength(1);
  });

  it('is cancelled by a press on a reminder', async () => {
    const otherInterview = buildInterview({ company: 'Globex' });
    const { notificationScheduler } = await openDetail({}, [otherInterview]);
    await pressButton('Delete');

    await act(async () =>
      notificationScheduler.pressNotification({ interviewId: otherInterview.id, action: null }),
    );

    expect(screen.queryByText('Delete this interview?')).toBeNull();
  });

  it('reports a failed write', async () => {
    const { keyValueStore } = await openDetail();
    keyValueStore.failsWrites = true;

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete. Nothing was changed.")).toBeOnTheScreen();
  });
});

describe('rounds', () => {
  it('lists the same company in order, with outcomes and a line of notes', async () => {
    await openDetail({}, [
      buildInterview({
        company: 'ACME Inc.',
        round: 'Round 2',
        startUtc: '2027-05-06T08:00:00.000Z',
      }),
      buildInterview({ company: 'Globex', round: 'Round 9', startUtc: '2027-05-04T08:00:00.000Z' }),
      buildInterview({
        round: 'Round 1',
        startUtc: '2027-05-03T08:00:00.000Z',
        outcome: 'passed',
        notes: 'Team of six\nHybrid',
      }),
    ]);

    const rows = screen.getAllByRole('button', { name: /^Round/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^Round 1Passed.*Team of six$/);
    expect(rows[1]).toHaveTextContent(/^Round 2Pending/);
  });

  it('fills in the company and position that the next invitation lacks', async () => {
    const services = await openDetail({ outcome: 'passed' });
    await pressButton('Add next round');

    await submitInvitation(services, { startLocal: '2027-05-20T10:00' });

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
    expect(screen.getByLabelText('Position')).toHaveDisplayValue('Designer');
  });

  it("prefers the next invitation's own position", async () => {
    const services = await openDetail({ outcome: 'passed' });
    await pressButton('Add next round');

    await submitInvitation(services, { position: 'Lead Designer' });

    expect(screen.getByLabelText('Position')).toHaveDisplayValue('Lead Designer');
  });

  it('goes back to the tab from the new round', async () => {
    const services = await openDetail({ outcome: 'passed' });
    await pressButton('Add next round');
    await submitInvitation(services, { startLocal: '2027-05-20T10:00' });
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  });
});
