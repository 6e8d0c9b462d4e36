import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/ui/Chip';
import { WrapRow } from '../../../../components/ui/WrapRow';
import { findOverlappingInterviews } from '../../../../domain/conflicts';
import type { Interview } from '../../../../domain/interview';
import { createTimeRange, DAY_MS } from '../../../../domain/timeRange';
import { parseWallTimeAsUtc, resolveWallTime, type WallTime } from '../../../../domain/wallTime';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useFormTiming } from '../../form/useFormTiming';
import type { InterviewForm } from '../../form/useInterviewForm';

/** Within this span, no two different days have the same weekday. */
const MAX_WEEKDAY_LABEL_SPAN_MS = 6 * DAY_MS;

interface SlotChipsProps {
  form: InterviewForm;
  otherInterviews: readonly Interview[];
}

export function SlotChips({ form, otherInterviews }: SlotChipsProps) {
  const { t } = useTranslation();
  const { formatMonthDay, formatTime, formatWeekday } = useFormatter();
  const { startLocal, timeZone, durationMin } = useFormTiming(form);
  const slotsAsUtcMs = form.offeredSlots.map(parseWallTimeAsUtc);
  const spanMs = Math.max(...slotsAsUtcMs) - Math.min(...slotsAsUtcMs);
  const formatDay = spanMs <= MAX_WEEKDAY_LABEL_SPAN_MS ? formatWeekday : formatMonthDay;

  function renderChip(wallTime: WallTime) {
    const range = createTimeRange(resolveWallTime(wallTime, timeZone).instantMs, durationMin);
    const hasConflict = findOverlappingInterviews(range, otherInterviews).length > 0;
    const slot = `${formatDay(range.startMs, timeZone)} ${formatTime(range.startMs, timeZone)}`;

    return (
      <Chip
        key={wallTime}
        role="radio"
        label={t(hasConflict ? 'edit.conflictingSlot' : 'edit.freeSlot', { slot })}
        hasConflict={hasConflict}
        isSelected={wallTime === startLocal}
        onPress={() => form.selectSlot(wallTime)}
      />
    );
  }

  return <WrapRow>{form.offeredSlots.map(renderChip)}</WrapRow>;
}
