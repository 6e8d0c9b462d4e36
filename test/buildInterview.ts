import type { Interview } from '../src/domain/interview';

let interviewCount = 0;

/** A valid interview with a unique id and only the required fields filled in. */
export function buildInterview(overrides: Partial<Interview> = {}): Interview {
  interviewCount += 1;

  return {
    id: `00000000-0000-4000-8000-${String(interviewCount).padStart(12, '0')}`,
    company: 'Acme',
    position: '',
    startUtc: '2027-05-13T08:00:00.000Z',
    durationMin: 60,
    eventTimeZone: 'Europe/Berlin',
    platform: 'other',
    meetingUrl: null,
    meetingId: null,
    passcode: null,
    location: null,
    round: null,
    notes: '',
    outcome: 'pending',
    reminderOffsetsMin: [],
    notificationIds: [],
    calendarEventId: null,
    source: 'manual',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
