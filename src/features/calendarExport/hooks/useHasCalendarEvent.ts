import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import type { Interview } from '../../../domain/interview';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { findOwnEventId } from '../calendarEvents';

/** A stored event id counts unless the calendar can be read and no longer has the event. */
export function useHasCalendarEvent(interview: Interview | undefined): boolean {
  const { systemCalendar } = useServices();
  const [interviewWithoutEvent, setInterviewWithoutEvent] = useState<Interview>();

  async function verifyEvent() {
    try {
      if (
        interview?.calendarEventId &&
        (await systemCalendar.hasPermission()) &&
        (await findOwnEventId(systemCalendar, interview)) === null
      ) {
        setInterviewWithoutEvent(interview);
      }
    } catch {
      // The next export reports a calendar that cannot be read.
    }
  }

  const handleInterviewChange = useEffectEvent(verifyEvent);
  useEffect(() => {
    handleInterviewChange();
  }, [interview]);
  useForegroundEffect(verifyEvent);

  return Boolean(interview?.calendarEventId) && interview !== interviewWithoutEvent;
}
