import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../../test/buildInterview';
import { renderApp } from '../../../../../test/renderApp';
import { getCard } from '../../../../../test/tabActions';
import { pressButton, returnToForeground } from '../../../../../test/userActions';

function renderNextInterview(overrides = {}) {
  return renderApp({
    interviews: [
      buildInterview({
        company: 'Fernway',
        startUtc: '2027-05-12T13:00:00.000Z',
        platform: 'zoom',
        ...overrides,
      }),
      buildInterview({ company: 'Halden', startUtc: '2027-05-13T08:00:00.000Z' }),
    ],
  });
}

it('counts down to the start', async () => {
  await renderNextInterview();

  expect(getCard('Fernway')).toHaveTextContent(/Up next.*in 1 h 42 min/);
});

it('shows the remaining time while the interview is in progress', async () => {
  await renderNextInterview();

  await returnToForeground('2027-05-12T13:04:00.000Z');

  expect(getCard('Fernway')).toHaveTextContent(/In progress.*56 min left/);
});

it('passes to the following interview at the end', async () => {
  await renderNextInterview();

  await returnToForeground('2027-05-12T14:00:00.000Z');

  expect(getCard('Halden')).toHaveTextContent(/Up next/);
});

it('opens the link', async () => {
  const { linking } = await renderNextInterview({ meetingUrl: 'https://zoom.example.com/j/1' });

  await pressButton('Open link');

  expect(linking.openedUrls).toEqual(['https://zoom.example.com/j/1']);
});

it('copies the ID without its separators', async () => {
  const { clipboard } = await renderNextInterview({ meetingId: '842 1937-5560' });

  await pressButton('Copy ID');

  expect(clipboard.text).toBe('84219375560');
});

it('shows the ID and the passcode when there is no link', async () => {
  await renderNextInterview({ meetingId: '842 1937 5560', passcode: 'Kf7nQ2' });

  expect(screen.getByText('Meeting ID 842 1937 5560')).toBeOnTheScreen();
  expect(screen.getByText('Passcode Kf7nQ2')).toBeOnTheScreen();
});

it('opens the map for an on-site interview', async () => {
  const { linking } = await renderNextInterview({ platform: 'onsite', location: 'Torstraße 140' });

  await pressButton('Open map');

  expect(linking.openedAddresses).toEqual(['Torstraße 140']);
});

it('shows the location of a phone interview without offering a map', async () => {
  await renderNextInterview({ platform: 'phone', location: '+49 30 5550 0142' });

  expect(screen.getByText('+49 30 5550 0142')).toBeOnTheScreen();
  expect(screen.queryByText('Open map')).toBeNull();
});

it('advises keeping the phone nearby for a phone interview', async () => {
  await renderNextInterview({ platform: 'phone' });

  expect(screen.getByText('Keep your phone nearby, with the ringer on.')).toBeOnTheScreen();
});

it.each([
  ['zoom', 'Add a link or ID'],
  ['onsite', 'Add the location'],
])('offers to complete an interview on %s with "%s"', async (platform, label) => {
  await renderNextInterview({ platform });

  await pressButton(label);

  expect(screen.getByDisplayValue('Fernway')).toBeOnTheScreen();
});
