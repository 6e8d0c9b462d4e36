import { screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../../test/buildInterview';
import { renderApp } from '../../../../../test/renderApp';
import { advanceTime, pressButton } from '../../../../../test/userActions';
import { MINUTE_MS } from '../../../../domain/timeRange';

const INTERVIEWS = [
  buildInterview({ company: 'Row ended', startUtc: '2027-05-12T07:00:00.000Z' }),
  buildInterview({ company: 'Row in 42 minutes', startUtc: '2027-05-12T12:00:00.000Z' }),
  buildInterview({ company: 'Row in 102 minutes', startUtc: '2027-05-12T13:00:00.000Z' }),
  buildInterview({ company: 'Row in 6 hours', startUtc: '2027-05-12T18:00:00.000Z' }),
  buildInterview({ company: 'Row next week', startUtc: '2027-05-19T08:00:00.000Z' }),
];

/** React gives an element a new props object whenever the component that returns it renders. */
async function listTextsRenderedByTick(pattern) {
  const propsBeforeTick = new Set(screen.getAllByText(pattern).map(element => element.props));

  await advanceTime(MINUTE_MS);

  return screen
    .getAllByText(pattern)
    .filter(element => !propsBeforeTick.has(element.props))
    .map(element => element.props.children);
}

it.each(['Upcoming', 'Calendar'])(
  're-renders only the rows of %s whose countdown changed',
  async tabName => {
    await renderApp({ interviews: INTERVIEWS });
    await pressButton(tabName);

    expect(await listTextsRenderedByTick(/^Row/)).toEqual([
      'Row in 42 minutes',
      'Row in 102 minutes',
    ]);
  },
);

it('re-renders no day of the month grid', async () => {
  await renderApp({ interviews: INTERVIEWS });
  await pressButton('Calendar');

  expect(await listTextsRenderedByTick(/^\d+$/)).toEqual([]);
});

it('re-renders no row of History', async () => {
  await renderApp({ interviews: INTERVIEWS });
  await pressButton('History');

  expect(await listTextsRenderedByTick(/^Row/)).toEqual([]);
});

it('advances the countdown', async () => {
  await renderApp({ interviews: INTERVIEWS });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('in 41 min')).toBeOnTheScreen();
});
