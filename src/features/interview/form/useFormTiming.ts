import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { createTimeRange } from '../../../domain/timeRange';
import { resolveWallTime } from '../../../domain/wallTime';
import type { InterviewForm } from './useInterviewForm';

/** The form's time fields. `range` is null until a start has been picked. */
export function useFormTiming({ control }: InterviewForm) {
  const [startLocal, timeZone, durationMin] = useWatch({
    control,
    name: ['startLocal', 'timeZone', 'durationMin'],
  });

  return useMemo(() => {
    const start = startLocal === '' ? null : resolveWallTime(startLocal, timeZone);
    const range = start && createTimeRange(start.instantMs, durationMin);
    return { startLocal, timeZone, durationMin, range, transition: start?.transition };
  }, [startLocal, timeZone, durationMin]);
}
