import { buildInterview } from '../../../../test/buildInterview';
import { planReminders } from '../planReminders';

function planFireTimes(overrides, nowUtc = '2027-05-12T12:00:00.000Z') {
  const interview = buildInterview({ startUtc: '2027-05-13T08:00:00.000Z', ...overrides });
  const { reminders } = planReminders([interview], Date.parse(nowUtc), () => ({}));
  return reminders.map(reminder => new Date(reminder.fireAtMs).toISOString());
}

it('plans one reminder per offset, soonest first', () => {
  expect(planFireTimes({ reminderOffsetsMin: [10, 60] })).toEqual([
    '2027-05-13T07:00:00.000Z',
    '2027-05-13T07:50:00.000Z',
  ]);
});

it('skips an offset whose time has passed', () => {
  expect(planFireTimes({ reminderOffsetsMin: [10, 1_440] })).toEqual(['2027-05-13T07:50:00.000Z']);
});

it('skips a reminder that would be past before the scheduler receives it', () => {
  expect(planFireTimes({ reminderOffsetsMin: [10] }, '2027-05-13T07:49:59.000Z')).toEqual([]);
});

it('plans a repeated offset once', () => {
  expect(planFireTimes({ reminderOffsetsMin: [10, 10] })).toEqual(['2027-05-13T07:50:00.000Z']);
});

it('plans nothing for a cancelled interview', () => {
  expect(planFireTimes({ reminderOffsetsMin: [10], outcome: 'cancelled' })).toEqual([]);
});

it.each([
  [{ meetingUrl: 'https://zoom.us/j/1', meetingId: '1' }, ['open_link', 'copy_id']],
  [{ meetingUrl: 'https://zoom.us/j/1' }, ['open_link']],
  [{ meetingId: '1' }, ['copy_id']],
  [{}, []],
])('gives an interview with %j the actions %j', (overrides, expectedActions) => {
  const interview = buildInterview({ reminderOffsetsMin: [10], ...overrides });

  expect(planReminders([interview], 0, () => ({})).reminders[0].actions).toEqual(expectedActions);
});
