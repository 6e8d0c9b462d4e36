import { screen, within } from '@testing-library/react-native';
import { buildInterview } from '../../../../../test/buildInterview';
import { renderApp } from '../../../../../test/renderApp';
import { readStoredInterviews } from '../../../../../test/seedStorage';
import { getCard, listTexts, runCardAction } from '../../../../../test/tabActions';
import { pressButton, returnToForeground } from '../../../../../test/userActions';

const FERNWAY = buildInterview({ company: 'Fernway', startUtc: '2027-05-12T13:00:00.000Z' });
const HALDEN = buildInterview({
  company: 'Halden',
  position: 'Platform Engineer',
  round: 'Round 2',
  startUtc: '2027-05-13T08:00:00.000Z',
  platform: 'teams',
  meetingUrl: 'https://teams.example.com/meet/1',
  meetingId: '284 119 605',
  notes: 'Ask about on-call.',
});
const TESSEL = buildInterview({ company: 'Tessel', startUtc: '2027-05-17T07:30:00.000Z' });

describe('the timeline', () => {
  it('groups interviews under Today, Tomorrow and dates, earliest first', async () => {
    await renderApp({ interviews: [TESSEL, FERNWAY, HALDEN] });

    expect(listTexts(/^(Today|Tomorrow|Mon.*|Fernway|Halden|Tessel)$/)).toEqual([
      'Today',
      'Fernway',
      'Tomorrow',
      'Halden',
      'Mon, 17 May',
      'Tessel',
    ]);
  });

  it('groups by the days of the display zone', async () => {
    await renderApp({ interviews: [FERNWAY], settings: { displayTimeZone: 'Pacific/Auckland' } });

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toHaveTextContent(/Thu, 13 May/);
  });

  it('lists an interview that has run past midnight under Today', async () => {
    await renderApp({ interviews: [{ ...FERNWAY, startUtc: '2027-05-12T21:30:00.000Z' }] });

    await returnToForeground('2027-05-12T22:10:00.000Z');

    expect(screen.getByRole('heading', { name: 'Today' })).toHaveTextContent(/Thu, 13 May/);
  });

  it('omits a cancelled interview', async () => {
    await renderApp({ interviews: [{ ...FERNWAY, outcome: 'cancelled' }] });

    expect(screen.getByText('No upcoming interviews')).toBeOnTheScreen();
  });

  it('shows the start and the end in the display zone', async () => {
    await renderApp({ interviews: [FERNWAY, HALDEN] });

    expect(listTexts(/^\d+:\d+$/)).toEqual(['10:00', '11:00']);
  });

  it('follows a 12-hour clock', async () => {
    await renderApp({ interviews: [FERNWAY, HALDEN], locale: { uses24HourClock: false } });

    expect(screen.getByText('10:00 AM')).toBeOnTheScreen();
  });

  it('marks an end on the next day', async () => {
    await renderApp({ interviews: [FERNWAY, { ...HALDEN, startUtc: '2027-05-13T21:30:00.000Z' }] });

    expect(screen.getByText('+1 day')).toBeOnTheScreen();
  });

  it('moves the times into the card when the system text is large', async () => {
    await renderApp({ fontScale: 2, interviews: [FERNWAY, HALDEN] });

    expect(getCard('Halden')).toHaveTextContent(/10:00 – 11:00/);
  });
});

describe('a card', () => {
  it.each(['Platform Engineer · Round 2', 'Teams', 'in 20 h'])('shows "%s"', async text => {
    await renderApp({ interviews: [FERNWAY, HALDEN] });

    expect(within(getCard('Halden')).getByText(text)).toBeOnTheScreen();
  });

  it('has no countdown from 24 hours ahead', async () => {
    await renderApp({ interviews: [FERNWAY, { ...HALDEN, startUtc: '2027-05-13T11:19:00.000Z' }] });

    expect(within(getCard('Halden')).queryByText(/^in /)).toBeNull();
  });

  it('has the conflict badge only when it overlaps another', async () => {
    await renderApp({
      interviews: [FERNWAY, { ...HALDEN, startUtc: '2027-05-12T13:30:00.000Z' }, TESSEL],
    });

    expect(getCard('Fernway')).toHaveTextContent(/Conflict/);
    expect(getCard('Halden')).toHaveTextContent(/Conflict/);
    expect(getCard('Tessel')).not.toHaveTextContent(/Conflict/);
  });

  it.each([
    ['Asia/Shanghai', 'Shanghai 16:00'],
    ['Pacific/Honolulu', 'Honolulu Wed 22:00'],
  ])('shows its start in the event zone %s as "%s"', async (eventTimeZone, expectedText) => {
    await renderApp({ interviews: [FERNWAY, { ...HALDEN, eventTimeZone }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits an event zone that has the offset of the display zone', async () => {
    await renderApp({ interviews: [FERNWAY, { ...HALDEN, eventTimeZone: 'Europe/Paris' }] });

    expect(getCard('Halden')).not.toHaveTextContent(/Paris/);
  });

  it('opens Detail', async () => {
    await renderApp({ interviews: [FERNWAY, HALDEN] });

    await pressButton('Halden');

    expect(screen.getByText('Ask about on-call.')).toBeOnTheScreen();
  });
});

describe('the swipe actions, through a screen reader', () => {
  it.each([
    ['Halden', ['Open link', 'Copy ID', 'Edit', 'Delete']],
    ['Tessel', ['Edit', 'Delete']],
  ])('offers %s the actions %j', async (company, expectedLabels) => {
    await renderApp({ interviews: [FERNWAY, HALDEN, TESSEL] });

    expect(getCard(company).props.accessibilityActions.map(action => action.label)).toEqual(
      expectedLabels,
    );
  });

  it('copies the ID', async () => {
    const { clipboard } = await renderApp({ interviews: [FERNWAY, HALDEN] });

    await runCardAction('Halden', 'Copy ID');

    expect(clipboard.text).toBe('284119605');
  });

  it('opens the form', async () => {
    await renderApp({ interviews: [FERNWAY, HALDEN] });

    await runCardAction('Halden', 'Edit');

    expect(screen.getByDisplayValue('Halden')).toBeOnTheScreen();
  });

  it('deletes after a confirmation', async () => {
    const { keyValueStore } = await renderApp({ interviews: [FERNWAY, HALDEN] });

    await runCardAction('Halden', 'Delete');
    await pressButton('Delete');

    expect(await readStoredInterviews(keyValueStore)).toEqual([FERNWAY]);
    expect(screen.queryByText('Halden')).toBeNull();
  });
});

describe('adding an interview', () => {
  it.each([
    ['Add', [FERNWAY]],
    ['Paste invitation', []],
  ])('opens Import from "%s"', async (label, interviews) => {
    await renderApp({ interviews });

    await pressButton(label);

    expect(screen.getByText('Paste from clipboard')).toBeOnTheScreen();
  });

  it('opens an empty form from "Enter manually"', async () => {
    await renderApp();

    await pressButton('Enter manually');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('');
  });
});
