import type { PreviewServices } from '../createPreviewServices';

const instantFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** What the app has handed to the simulated phone. A reload clears it. */
export function DeviceLists({ services }: { services: PreviewServices }) {
  const { notificationScheduler, systemCalendar } = services;
  const { pendingReminders, displayedNotifications } = notificationScheduler;

  return (
    <>
      <h2>Calendar events ({systemCalendar.events.length})</h2>
      <ul>
        {systemCalendar.events.map(({ id, title, startMs }) => (
          <li key={id}>
            {title} <small>{instantFormat.format(startMs)}</small>
          </li>
        ))}
      </ul>
      <h2>Notifications shown ({displayedNotifications.length})</h2>
      <ul>
        {displayedNotifications.map(({ title, body }, index) => (
          <li key={index}>
            {title} <small>{body}</small>
          </li>
        ))}
      </ul>
      <h2>Scheduled reminders ({pendingReminders.length})</h2>
      <ul>
        {pendingReminders.map(({ id, interviewId, title, fireAtMs }) => (
          <li key={id}>
            <button
              onClick={() => notificationScheduler.pressNotification({ interviewId, action: null })}
            >
              Tap
            </button>
            {title} <small>{instantFormat.format(fireAtMs)}</small>
          </li>
        ))}
      </ul>
    </>
  );
}
