import type { Interview } from '../../domain/interview';
import type {
  NotificationContent,
  NotificationLabels,
  NotificationScheduler,
} from '../../services/NotificationScheduler';
import type { InterviewRepository } from '../../storage/InterviewRepository';
import { planReminders } from './planReminders';

export interface NotificationText {
  labels: NotificationLabels;
  getContent(interview: Interview): NotificationContent;
}

/**
 * Makes the scheduler match `planReminders` and stores the ids. Calls must not overlap. When a
 * reminder fails, it schedules the others and then rejects.
 */
export async function syncReminders(
  scheduler: NotificationScheduler,
  interviewRepository: InterviewRepository,
  { labels, getContent, isExact }: NotificationText & { isExact: boolean },
): Promise<void> {
  const { interviews } = await interviewRepository.loadSnapshot();
  await scheduler.registerLabels(labels);
  const pendingIds = new Set(await scheduler.getPendingIds());
  const { reminders, dueReminders } = planReminders(interviews, Date.now(), getContent);

  const validReminders = [...dueReminders, ...reminders];
  const validIds = new Set(validReminders.map(({ id }) => id));
  const staleIds = [...pendingIds].filter(id => !validIds.has(id));
  if (staleIds.length > 0) {
    await scheduler.cancelReminders(staleIds);
  }

  // A pending id is scheduled again, because it does not prove that an alarm is armed.
  const errors: unknown[] = [];
  for (const reminder of reminders) {
    try {
      await scheduler.scheduleReminder(reminder, { isExact });
      pendingIds.add(reminder.id);
    } catch (error) {
      errors.push(error);
    }
  }

  const idsByInterviewId = new Map<string, string[]>();
  for (const { id, interviewId } of validReminders) {
    if (pendingIds.has(id)) {
      idsByInterviewId.set(interviewId, [...(idsByInterviewId.get(interviewId) ?? []), id]);
    }
  }
  await interviewRepository.setNotificationIds(idsByInterviewId).catch(() => {
    // The reminders are armed, and each sync finds them through the scheduler's own list.
  });

  if (errors.length > 0) {
    throw errors[0];
  }
}
