import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../../test/buildInterview';
import { renderApp } from '../../../../../test/renderApp';
import { readStoredInterviews } from '../../../../../test/seedStorage';
import { listTexts } from '../../../../../test/tabActions';
import { pressButton, pressByRole, typeText } from '../../../../../test/userActions';

const VERMEIL = buildInterview({
  company: 'Société Vermeil',
  position: 'Full-stack Engineer',
  startUtc: '2027-04-30T20:00:00.000Z',
  outcome: 'passed',
});
const QINGHE = buildInterview({
  company: '青禾科技',
  position: '数据分析师',
  startUtc: '2027-05-06T08:00:00.000Z',
  outcome: 'passed',
});
const QUILL = buildInterview({
  company: 'Quill & Rowe',
  position: 'C++ Engineer',
  startUtc: '2027-05-10T08:00:00.000Z',
  notes: 'Send the portfolio.',
});
const PELLUCID = buildInterview({
  company: 'Pellucid',
  startUtc: '2027-05-20T08:00:00.000Z',
  outcome: 'cancelled',
});

const SEARCH_LABEL = 'Search company or position';

async function openHistory(renderOptions) {
  const services = await renderApp({
    interviews: [VERMEIL, QINGHE, QUILL, PELLUCID],
    ...renderOptions,
  });
  await pressButton('History');
  return services;
}

/** Sorted, because FlashList keeps recycled rows in their earlier order in the element tree. */
function listCompanies() {
  return listTexts(/Vermeil|青禾|Quill|Pellucid/).sort();
}

it('lists ended and cancelled interviews by month, newest first', async () => {
  await openHistory();

  expect(listTexts(/2027|Vermeil|青禾|Quill|Pellucid/)).toEqual([
    'May 2027',
    'Pellucid',
    'Quill & Rowe',
    '青禾科技',
    'April 2027',
    'Société Vermeil',
  ]);
});

it('groups by the months of the display zone', async () => {
  await openHistory({ interviews: [VERMEIL], settings: { displayTimeZone: 'Asia/Shanghai' } });

  expect(listTexts(/May|Apr/)).toEqual(['May 2027', '1 May']);
});

it('summarizes the outcomes', async () => {
  await openHistory();

  expect(screen.getAllByLabelText(/: \d+$/).map(figure => figure.props['aria-label'])).toEqual([
    'Passed: 2',
    'Pending: 1',
    'Rejected: 0',
    'Other: 1',
  ]);
});

it('opens Detail from a row', async () => {
  await openHistory();

  await pressButton('Quill & Rowe');

  expect(screen.getByText('Send the portfolio.')).toBeOnTheScreen();
});

describe('search and filter', () => {
  it.each([
    ['QUILL', ['Quill & Rowe']],
    ['engineer', ['Quill & Rowe', 'Société Vermeil']],
    ['societe', ['Société Vermeil']],
    ['full stack vermeil ', ['Société Vermeil']],
    ['c++', ['Quill & Rowe']],
    ['分析', ['青禾科技']],
  ])('finds "%s" in %j', async (query, expectedCompanies) => {
    await openHistory();

    await typeText(SEARCH_LABEL, query);

    expect(listCompanies()).toEqual(expectedCompanies);
  });

  it('filters by outcome', async () => {
    await openHistory();

    await pressByRole('radio', 'Passed');

    expect(listCompanies()).toEqual(['Société Vermeil', '青禾科技']);
  });

  it('counts the interviews that match both the search and the outcome', async () => {
    await openHistory();

    await pressByRole('radio', 'Passed');
    await typeText(SEARCH_LABEL, 'engineer');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Passed 1');
  });

  it('says when nothing matches', async () => {
    await openHistory();

    await typeText(SEARCH_LABEL, 'Zephyr');

    expect(screen.getByText('No matching interviews')).toBeOnTheScreen();
  });

  it.each(['Show all', 'Clear search'])('lists every interview again after "%s"', async label => {
    await openHistory();
    await typeText(SEARCH_LABEL, 'Zephyr');

    await pressButton(label);

    expect(listCompanies()).toHaveLength(4);
  });
});

describe('the outcome of a row', () => {
  it.each([
    ['Mark outcome', QUILL],
    ['Passed, change outcome', QINGHE],
  ])('is saved through "%s"', async (label, interview) => {
    const { keyValueStore } = await openHistory({ interviews: [interview] });

    await pressButton(label);
    await pressByRole('radio', 'Rejected');

    expect(await readStoredInterviews(keyValueStore)).toMatchObject([{ outcome: 'rejected' }]);
    expect(screen.getByLabelText('Rejected, change outcome')).toBeOnTheScreen();
  });
});
