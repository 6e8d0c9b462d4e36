import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/ui/AppText';
import { Banner } from '../../../../components/ui/Banner';
import { findOverlappingInterviews } from '../../../../domain/conflicts';
import type { Interview } from '../../../../domain/interview';
import { getTimeRange } from '../../../../domain/timeRange';
import { formatUtcOffset } from '../../../../domain/timeZones';
import { getUtcOffsetMin } from '../../../../domain/wallTime';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useFormTiming } from '../../form/useFormTiming';
import type { InterviewForm } from '../../form/useInterviewForm';

interface TimeNoticesProps {
  form: InterviewForm;
  otherInterviews: readonly Interview[];
  displayTimeZone: string;
}

/** The daylight-saving notice and the live conflict warning. */
export function TimeNotices({ form, otherInterviews, displayTimeZone }: TimeNoticesProps) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange, formatWeekday } = useFormatter();
  const { range, timeZone, transition } = useFormTiming(form);
  if (range === null) {
    return null;
  }
  const conflicts = findOverlappingInterviews(range, otherInterviews);

  function describeConflict(conflict: Interview): string {
    const conflictRange = getTimeRange(conflict);
    const weekday = formatWeekday(conflictRange.startMs, displayTimeZone);
    const time = `${weekday} ${formatTimeRange(conflictRange, displayTimeZone)}`;
    return conflicts.length === 1 ? time : `${conflict.company} · ${time}`;
  }

  return (
    <>
      {transition && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t(`edit.daylightSaving.${transition}`)}
          message={t('edit.daylightSaving.message', {
            time: formatTime(range.startMs, timeZone),
            offset: formatUtcOffset(getUtcOffsetMin(range.startMs, timeZone)),
          })}
        />
      )}
      {conflicts.length > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={
            conflicts.length === 1
              ? t('edit.conflict.singleTitle', { company: conflicts[0].company })
              : t('edit.conflict.multipleTitle', { conflictCount: conflicts.length })
          }
          message={conflicts.map(describeConflict).join('\n')}
        >
          <AppText variant="secondary">{t('edit.conflict.canSave')}</AppText>
        </Banner>
      )}
    </>
  );
}
