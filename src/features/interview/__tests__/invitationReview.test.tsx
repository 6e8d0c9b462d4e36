import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../test/buildInterview';
import { importInvitation } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressByRole, typeText } from '../../../../test/userActions';
import { lightTheme } from '../../../theme/tokens';

const CONFIDENT_RESULT = {
  company: 'Globex',
  startLocal: '2027-05-13T10:00',
  timeZone: 'Europe/Berlin',
};

async function reviewResult(overrides, interviews = []) {
  const services = await renderApp({ interviews });
  await importInvitation(services, { ...CONFIDENT_RESULT, ...overrides });
}

describe('flags', () => {
  it('does not flag a confidence of 0.7', async () => {
    await reviewResult({ confidence: { company: 0.7 } });

    expect(screen.getByText('Ready to save')).toBeOnTheScreen();
  });

  it("gives the server's reason in words", async () => {
    await reviewResult({
      confidence: { startLocal: 0.6 },
      flagReasons: { startLocal: 'weekday_mismatch' },
    });

    expect(screen.getByText("The invitation's weekday doesn't match its date.")).toBeOnTheScreen();
  });

  it('flags a required field that is empty', async () => {
    await reviewResult({ company: null });

    expect(screen.getByText("We couldn't find this in the invitation.")).toBeOnTheScreen();
  });

  it.each([null, 'Mars/Olympus'])(
    'uses and flags the display zone for the zone %s',
    async timeZone => {
      await reviewResult({ timeZone });

      expect(screen.getByText('Berlin (GMT+2)')).toBeOnTheScreen();
      expect(screen.getByText("The invitation doesn't name a time zone.")).toBeOnTheScreen();
    },
  );

  it('clears a flag when its field is edited', async () => {
    await reviewResult({ confidence: { company: 0.5 } });

    await typeText('Company', 'Initech');

    expect(screen.getByText('Ready to save')).toBeOnTheScreen();
  });

  it('clears a flag when it is confirmed', async () => {
    await reviewResult({ confidence: { company: 0.5, startLocal: 0.5 } });

    await pressButton('Company looks right');

    expect(screen.getByText('1 detail to check')).toBeOnTheScreen();
  });
});

describe('offered slots', () => {
  beforeEach(() =>
    reviewResult({ alternativeStartsLocal: ['2027-05-14T15:30'] }, [
      buildInterview({ startUtc: '2027-05-13T08:30:00.000Z' }),
    ]),
  );

  it('marks each slot as free or conflicting', () => {
    expect(screen.getByRole('radio', { name: 'Thu 10:00 · conflict' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Fri 15:30 · free' })).not.toBeChecked();
  });

  it('puts the other slots into Notes', () => {
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Other offered times: Fri, 14 May · 15:30 (Berlin)',
    );
  });

  it('switches the start with one tap', async () => {
    await pressByRole('radio', 'Fri 15:30 · free');

    expect(screen.getByText('Fri, 14 May · 15:30')).toBeOnTheScreen();
  });

  it('lists the first slot in Notes after a switch', async () => {
    await pressByRole('radio', 'Fri 15:30 · free');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Other offered times: Thu, 13 May · 10:00 (Berlin)',
    );
  });
});

describe('View invitation', () => {
  beforeEach(async () => {
    await reviewResult({
      sourceText: 'Join Globex at zoom.us/j/123 today',
      sourceSpans: {
        meetingId: { startIndex: 25, endIndex: 28 },
        meetingUrl: { startIndex: 15, endIndex: 28 },
        company: { startIndex: 5, endIndex: 11 },
      },
    });
    await pressButton('View invitation');
  });

  it('shows each character once although spans overlap', () => {
    expect(screen.getByText('Join Globex at zoom.us/j/123 today')).toBeOnTheScreen();
  });

  it('highlights the words behind a field', () => {
    expect(screen.getByText('Globex')).toHaveStyle({
      backgroundColor: lightTheme.colors.primaryTint,
    });
  });
});
