import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../../test/buildInterview';
import { renderApp } from '../../../../../test/renderApp';
import { getCard, listTexts } from '../../../../../test/tabActions';
import { pressButton, pressByRole, returnToForeground } from '../../../../../test/userActions';

const HALDEN = buildInterview({
  company: 'Halden',
  startUtc: '2027-05-13T08:00:00.000Z',
  notes: 'Ask about on-call.',
});
const ORCHARD = buildInterview({ company: 'Orchard', startUtc: '2027-05-13T08:30:00.000Z' });
const TESSEL = buildInterview({ company: 'Tessel', startUtc: '2027-06-17T07:30:00.000Z' });

async function openCalendar(renderOptions) {
  await renderApp(renderOptions);
  await pressButton('Calendar');
}

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

describe('the month grid', () => {
  it('opens on today', async () => {
    await openCalendar();

    expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
    expect(getSelectedDay()).toHaveAccessibleName('Today, Wed, 12 May');
  });

  it('follows today past midnight', async () => {
    await openCalendar();

    await returnToForeground('2027-05-12T22:01:00.000Z');

    expect(getSelectedDay()).toHaveAccessibleName('Today, Thu, 13 May');
  });

  it('starts the week on the first weekday of the phone', async () => {
    await openCalendar({ locale: { firstWeekday: 0 } });

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sun, 25 Apr');
  });

  it('announces the interviews and the conflict of a day', async () => {
    await openCalendar({ interviews: [HALDEN, ORCHARD] });

    expect(screen.getByLabelText('Thu, 13 May, 2 interviews, Conflict')).toBeOnTheScreen();
  });

  it('places an interview on its day in the display zone', async () => {
    await openCalendar({ interviews: [HALDEN], settings: { displayTimeZone: 'Pacific/Honolulu' } });

    expect(getSelectedDay()).toHaveAccessibleName('Today, Wed, 12 May, 1 interview');
  });

  it('does not mark a cancelled interview', async () => {
    await openCalendar({ interviews: [{ ...HALDEN, outcome: 'cancelled' }] });

    expect(screen.getByLabelText('Thu, 13 May')).toBeOnTheScreen();
  });

  it('selects the first day with an interview in the next month', async () => {
    await openCalendar({ interviews: [TESSEL] });

    await pressButton('Next month');

    expect(getSelectedDay()).toHaveAccessibleName('Thu, 17 Jun, 1 interview');
  });

  it('selects the first day of an empty previous month', async () => {
    await openCalendar();

    await pressButton('Previous month');

    expect(getSelectedDay()).toHaveAccessibleName('Thu, 1 Apr');
  });

  it('changes the month when a day of an adjacent month is pressed', async () => {
    await openCalendar();

    await pressByRole('radio', 'Wed, 2 Jun');

    expect(screen.getByRole('heading', { name: 'June 2027' })).toBeOnTheScreen();
  });

  it.each(['Today', 'Previous month'])('returns to today with "%s"', async label => {
    await openCalendar({ interviews: [HALDEN] });
    await pressButton('Next month');

    await pressButton(label);

    expect(getSelectedDay()).toHaveAccessibleName('Today, Wed, 12 May');
  });
});

describe('the selected day', () => {
  it('lists only its own interviews', async () => {
    await openCalendar({ interviews: [HALDEN, ORCHARD, TESSEL] });

    await pressByRole('radio', /13 May/);

    expect(listTexts(/Halden|Orchard|Tessel/)).toEqual(['Halden', 'Orchard']);
  });

  it('shows the outcome of a past interview', async () => {
    await openCalendar({
      interviews: [{ ...HALDEN, startUtc: '2027-05-12T07:00:00.000Z', outcome: 'passed' }],
    });

    expect(getCard('Halden')).toHaveTextContent(/Passed/);
  });

  it('opens Detail from a card', async () => {
    await openCalendar({ interviews: [HALDEN] });
    await pressByRole('radio', /13 May/);

    await pressButton('Halden');

    expect(screen.getByText('Ask about on-call.')).toBeOnTheScreen();
  });

  it('starts the date picker of a new interview on an empty day', async () => {
    await openCalendar();
    await pressByRole('radio', 'Fri, 21 May');

    await pressButton('Add interview on this day');
    await pressButton(/Starts/);

    expect(screen.getByLabelText('Wall time')).toHaveDisplayValue(/^2027-05-21T/);
  });
});
