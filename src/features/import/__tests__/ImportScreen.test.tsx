import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../../../dev/FakeExtractionClient';
import { openImport, submitInvitation } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { readStoredInterviews } from '../../../../test/seedStorage';
import { advanceTime, pressButton, typeText } from '../../../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openImport();
});

async function chooseScreenshot(overrides = {}) {
  const screenshot = { base64: 'AAAA', widthPx: 739, heightPx: 1600, ...overrides };
  services.screenshotPicker.pickResult = { status: 'selected', screenshot };
  await pressButton('Choose screenshot');
}

describe('text', () => {
  it('appends the clipboard to the text in the field', async () => {
    await typeText('Invitation text', 'First message');
    services.clipboard.text = 'Second message';

    await pressButton('Paste from clipboard');

    expect(screen.getByLabelText('Invitation text').props.value).toBe(
      'First message\n\nSecond message',
    );
  });

  it('says so when the clipboard is empty', async () => {
    await pressButton('Paste from clipboard');

    expect(screen.getByText('There is no text on the clipboard')).toBeOnTheScreen();
  });

  it("sends the current time with the display zone's offset", async () => {
    await submitInvitation(services, { company: 'Acme' });

    expect(services.extractionClient.requests).toEqual([
      { text: 'Invitation', referenceTime: expect.stringMatching(/^2027-05-12T13:18:.*\+02:00$/) },
    ]);
  });

  it('keeps text over the limit but does not allow Extract', async () => {
    await typeText('Invitation text', 'a'.repeat(8_001));

    expect(screen.getByText('8,001 / 8,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extract' })).toBeDisabled();
  });

  it('carries the first 5,000 characters into Notes and says so', async () => {
    await typeText('Invitation text', 'a'.repeat(6_000));

    await pressButton('Enter manually');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(5_000));
    expect(screen.getByText('Your text was shortened')).toBeOnTheScreen();
  });

  it('asks before Back discards the text', async () => {
    await typeText('Invitation text', 'Invitation');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('extraction', () => {
  it('saves nothing by itself', async () => {
    await submitInvitation(services, { company: 'Acme', startLocal: '2027-05-13T10:00' });

    expect(await readStoredInterviews(services.keyValueStore)).toEqual([]);
  });

  it('shows progress while it waits', async () => {
    services.extractionClient.scenario = SCENARIOS.delayed;

    await submitInvitation(services, { company: 'Acme' });

    expect(screen.getByText('Reading your invitation…')).toBeOnTheScreen();
  });

  it('ignores a reply that arrives after Cancel', async () => {
    services.extractionClient.scenario = SCENARIOS.delayed;
    await submitInvitation(services, { company: 'Acme' });

    await pressButton('Cancel');
    await advanceTime(SCENARIOS.delayed.delayMs);

    expect(screen.queryByText('Review details')).toBeNull();
    expect(screen.getByLabelText('Invitation text')).toHaveDisplayValue('Invitation');
  });

  it.each([
    ['unreachable', "Couldn't reach our server"],
    ['timeout', 'That took too long'],
    ['server_busy', 'Our server is busy'],
    ['server_error', 'Something went wrong on our side'],
  ])('explains the %s failure and keeps the text', async (failure, expectedTitle) => {
    services.extractionClient.scenario = { delayMs: 0, failure };

    await submitInvitation(services, {});

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invitation text')).toHaveDisplayValue('Invitation');
  });

  it('opens the form when a retry succeeds', async () => {
    services.extractionClient.scenario = SCENARIOS.http500;
    await submitInvitation(services, { company: 'Acme' });
    services.extractionClient.scenario = SCENARIOS.canned;

    await pressButton('Retry');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
  });

  it('stays on Import when nothing is found', async () => {
    await submitInvitation(services, {});

    expect(screen.getByText('No interview details found')).toBeOnTheScreen();
  });
});

describe('screenshot', () => {
  it('is sent instead of the text', async () => {
    await typeText('Invitation text', 'Invitation');
    await chooseScreenshot();

    await pressButton('Extract');

    expect(services.extractionClient.requests).toEqual([
      { imageBase64: 'AAAA', mime: 'image/jpeg', referenceTime: expect.any(String) },
    ]);
  });

  it('is recorded as the source of the interview', async () => {
    await chooseScreenshot();
    await pressButton('Extract');

    await pressButton('Save');

    expect(await readStoredInterviews(services.keyValueStore)).toMatchObject([{ source: 'image' }]);
  });

  it('can be viewed from the form', async () => {
    await chooseScreenshot();
    await pressButton('Extract');

    await pressButton('View invitation');

    expect(screen.getByRole('img', { name: 'Screenshot' })).toHaveProp('source', {
      uri: 'data:image/jpeg;base64,AAAA',
    });
  });

  it('restores the text when it is removed', async () => {
    await typeText('Invitation text', 'Invitation');
    await chooseScreenshot();

    await pressButton('Remove screenshot');

    expect(screen.getByLabelText('Invitation text')).toHaveDisplayValue('Invitation');
  });

  it('gets a cropping hint when it is under 450 px wide, and can still be extracted', async () => {
    await chooseScreenshot({ widthPx: 449 });

    expect(screen.getByText('This screenshot is very long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extract' })).toBeEnabled();
  });

  it('is rejected before sending when it exceeds 1.5 MB', async () => {
    await chooseScreenshot({ base64: 'A'.repeat(2_097_156) });

    await pressButton('Extract');

    expect(screen.getByText('This is too large to send')).toBeOnTheScreen();
    expect(services.extractionClient.requests).toEqual([]);
  });

  it('stays chosen when the server cannot read it', async () => {
    services.extractionClient.scenario = { delayMs: 0, failure: 'unreadable_image' };
    await chooseScreenshot();

    await pressButton('Extract');

    expect(screen.getByText("Couldn't read this screenshot")).toBeOnTheScreen();
    expect(screen.getByLabelText('Chosen screenshot')).toBeOnTheScreen();
  });

  it('links to Settings when photo permission is denied', async () => {
    services.screenshotPicker.pickResult = { status: 'permission_denied' };
    await pressButton('Choose screenshot');

    await pressButton('Open Settings');

    expect(services.linking.appSettingsOpenCount).toBe(1);
  });
});
