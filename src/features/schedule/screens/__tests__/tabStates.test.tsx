import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../../test/buildInterview';
import { createFakeServices } from '../../../../../test/createFakeServices';
import { renderApp } from '../../../../../test/renderApp';
import { corruptStoredInterview, seedStorage } from '../../../../../test/seedStorage';
import { pressButton } from '../../../../../test/userActions';

const INTERVIEWS = [
  buildInterview({ company: 'Quill', startUtc: '2027-05-12T07:00:00.000Z' }),
  buildInterview({ company: 'Fernway', startUtc: '2027-05-12T13:00:00.000Z' }),
  buildInterview({ company: 'Halden', startUtc: '2027-05-13T08:00:00.000Z' }),
];

describe.each([
  ['Upcoming', 'Fernway'],
  ['Calendar', 'Fernway'],
  ['History', 'Quill'],
])('%s', (tabName, listedCompany) => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    await seedStorage(services.keyValueStore, { interviews: INTERVIEWS });
  });

  async function openTab() {
    await renderApp({ services });
    await pressButton(tabName);
  }

  it('shows a placeholder while storage is being read', async () => {
    services.keyValueStore.getAllKeys = () => new Promise(() => {});

    await openTab();

    expect(screen.getByRole('progressbar', { name: 'Loading interviews' })).toBeOnTheScreen();
  });

  it('shows a read error instead of an empty state', async () => {
    services.keyValueStore.failsReads = true;

    await openTab();

    expect(screen.getByText("Couldn't load your interviews")).toBeOnTheScreen();
    expect(screen.queryByText(/No upcoming|Nothing scheduled|No past/)).toBeNull();
  });

  it('lists the interviews after a successful retry', async () => {
    services.keyValueStore.failsReads = true;
    await openTab();
    services.keyValueStore.failsReads = false;

    await pressButton('Retry');

    expect(screen.getByText(listedCompany)).toBeOnTheScreen();
  });

  it('reports an unreadable record beside the readable ones', async () => {
    await corruptStoredInterview(services.keyValueStore, INTERVIEWS[2].id);

    await openTab();

    expect(screen.getByText("1 saved interview can't be read")).toBeOnTheScreen();
    expect(screen.getByText(listedCompany)).toBeOnTheScreen();
  });

  it('opens Settings from the header', async () => {
    await openTab();

    await pressButton('Settings');

    expect(screen.getByText('Export backup')).toBeOnTheScreen();
  });
});
