import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../test/buildInterview';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { runCardAction } from '../../../../test/tabActions';
import {
  pressAndroidBack,
  pressButton,
  pressByRole,
  returnToForeground,
  typeText,
} from '../../../../test/userActions';

const SEARCH_LABEL = 'City, country or abbreviation';

describe('the display zone sheet', () => {
  async function openSheet(renderOptions) {
    const services = await renderApp(renderOptions);
    await pressButton(/^Display time zone/);
    return services;
  }

  it('follows the phone at first', async () => {
    await openSheet();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Follow this phone/);
  });

  it('shows the region, the offset and the current time of a zone', async () => {
    await openSheet();

    expect(screen.getByRole('radio', { name: 'New York' })).toHaveTextContent(
      /Eastern Time · GMT−4.*07:18/,
    );
  });

  it('suggests the zone of a saved interview', async () => {
    await openSheet({ interviews: [buildInterview({ eventTimeZone: 'Asia/Tokyo' })] });

    expect(screen.getByRole('radio', { name: 'Tokyo' })).toBeOnTheScreen();
  });

  it('checks a zone that is stored under a former name', async () => {
    await openSheet({ settings: { displayTimeZone: 'Asia/Calcutta' } });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Kolkata/);
  });

  it('names the zone that a searched city belongs to', async () => {
    await openSheet();

    await typeText(SEARCH_LABEL, 'seattle');

    expect(screen.getByRole('radio')).toHaveTextContent(/Seattle.*Same time as Los Angeles/);
  });

  it('says when no zone matches', async () => {
    await openSheet();

    await typeText(SEARCH_LABEL, 'Atlantis');

    expect(screen.getByText('No time zone found')).toBeOnTheScreen();
  });

  it('converts the listed times to the chosen zone', async () => {
    await openSheet({ interviews: [buildInterview({ startUtc: '2027-05-13T08:00:00.000Z' })] });

    await typeText(SEARCH_LABEL, '北京');
    await pressByRole('radio', 'Beijing');

    expect(screen.getByText('16:00 – 17:00')).toBeOnTheScreen();
  });

  it('keeps the chosen zone after a relaunch', async () => {
    const services = await openSheet();
    await pressByRole('radio', 'London');

    await relaunchApp(services);

    expect(screen.getByLabelText('Display time zone: London')).toBeOnTheScreen();
  });

  it('follows a travelling phone again after "Follow this phone"', async () => {
    const { deviceLocale } = await openSheet({ settings: { displayTimeZone: 'Europe/London' } });
    await pressByRole('radio', 'Follow this phone');

    deviceLocale.preferences.timeZone = 'Asia/Tokyo';
    await returnToForeground();

    expect(screen.getByLabelText('Display time zone: Tokyo')).toBeOnTheScreen();
  });

  it('reports a choice that cannot be saved', async () => {
    const { keyValueStore } = await openSheet();
    keyValueStore.failsWrites = true;

    await pressByRole('radio', 'London');

    expect(screen.getByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
  });

  it('closes on Android back', async () => {
    await openSheet();

    await pressAndroidBack();

    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  });
});

describe('the event zone sheet', () => {
  beforeEach(async () => {
    await renderApp({ interviews: [buildInterview({ startUtc: '2027-12-01T09:00:00.000Z' })] });
    await runCardAction('Acme', 'Edit');
    await pressButton(/Time zone/);
  });

  it('shows the offsets at the start of the interview', () => {
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/This phone · GMT\+1/);
  });

  it('passes the chosen zone to the form', async () => {
    await pressByRole('radio', 'New York');

    expect(screen.getByRole('button', { name: /Time zone/ })).toHaveTextContent(/New York/);
  });
});
