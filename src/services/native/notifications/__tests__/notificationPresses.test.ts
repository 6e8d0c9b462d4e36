import { setImmediate as flushPromises } from 'node:timers/promises';
import { EventType } from '@notifee/react-native/jest-mock';
import { loadScheduler } from './loadScheduler';

const NOTIFICATION = { id: 'reminder-1', data: { interviewId: 'interview-1' } };

function buildPressEvent(notification = NOTIFICATION) {
  return { type: EventType.PRESS, detail: { notification, pressAction: { id: 'default' } } };
}

function collectPresses(scheduler) {
  const presses = [];
  scheduler.subscribeToPresses(press => presses.push(press));
  return presses;
}

async function loadAfterAndroidColdStart(initialNotification) {
  const context = loadScheduler('android', {
    nativeResults: { getInitialNotification: initialNotification },
  });
  await flushPromises();
  return context;
}

it('delivers a press on the notification', () => {
  const { scheduler, emitForegroundEvent } = loadScheduler('ios');
  const presses = collectPresses(scheduler);

  emitForegroundEvent(buildPressEvent());

  expect(presses).toEqual([{ interviewId: 'interview-1', action: null }]);
});

it.each(['open_link', 'copy_id'])('delivers a press on the %s button', action => {
  const { scheduler, emitForegroundEvent } = loadScheduler('ios');
  const presses = collectPresses(scheduler);

  emitForegroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification: NOTIFICATION, pressAction: { id: action } },
  });

  expect(presses).toEqual([{ interviewId: 'interview-1', action }]);
});

it('keeps a background press until the app subscribes', () => {
  const { scheduler, emitHeadlessEvent } = loadScheduler('android');

  emitHeadlessEvent(buildPressEvent());

  expect(collectPresses(scheduler)).toEqual([{ interviewId: 'interview-1', action: null }]);
});

it('keeps a press that arrives between two subscriptions', () => {
  const { scheduler, emitForegroundEvent } = loadScheduler('android');
  const unsubscribe = scheduler.subscribeToPresses(jest.fn());
  unsubscribe();

  emitForegroundEvent(buildPressEvent());

  expect(collectPresses(scheduler)).toHaveLength(1);
});

it('does not repeat a queued press to a second subscriber', () => {
  const { scheduler, emitForegroundEvent } = loadScheduler('ios');
  emitForegroundEvent(buildPressEvent());
  collectPresses(scheduler);

  expect(collectPresses(scheduler)).toEqual([]);
});

it('delivers the press that started the Android app', async () => {
  const { scheduler } = await loadAfterAndroidColdStart(buildPressEvent().detail);

  expect(collectPresses(scheduler)).toEqual([{ interviewId: 'interview-1', action: null }]);
});

it('delivers a press once when Android reports it as the initial notification and as an event', async () => {
  const { scheduler, emitHeadlessEvent } = await loadAfterAndroidColdStart(
    buildPressEvent().detail,
  );

  emitHeadlessEvent(buildPressEvent());

  expect(collectPresses(scheduler)).toHaveLength(1);
});

it('delivers presses on two reminders of one interview', () => {
  const { scheduler, emitForegroundEvent } = loadScheduler('android');

  emitForegroundEvent(buildPressEvent());
  emitForegroundEvent(buildPressEvent({ ...NOTIFICATION, id: 'reminder-2' }));

  expect(collectPresses(scheduler)).toHaveLength(2);
});

it('ignores an old intent that Android replays from the recent apps', async () => {
  const { scheduler } = await loadAfterAndroidColdStart({ notification: NOTIFICATION });

  expect(collectPresses(scheduler)).toEqual([]);
});

it.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', eventTypeName => {
  const { scheduler, emitForegroundEvent } = loadScheduler('android');

  emitForegroundEvent({ ...buildPressEvent(), type: EventType[eventTypeName] });

  expect(collectPresses(scheduler)).toEqual([]);
});

it('ignores a press on a notification without an interview', () => {
  const { scheduler, emitForegroundEvent } = loadScheduler('android');

  emitForegroundEvent(buildPressEvent({ id: 'test-notification', data: {} }));

  expect(collectPresses(scheduler)).toEqual([]);
});
