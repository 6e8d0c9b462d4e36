import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/ui/AppText';
import { RowGroup } from '../../../../components/ui/RowGroup';
import { useLocalePreferences } from '../../../../contexts/LocaleContext';
import type { Interview } from '../../../../domain/interview';
import { formatUtcOffset, getTimeZoneCity } from '../../../../domain/timeZones';
import { getUtcOffsetMin, haveSameUtcOffset } from '../../../../domain/wallTime';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useFormTiming } from '../../form/useFormTiming';
import type { InterviewForm } from '../../form/useInterviewForm';
import { FieldFrame } from './FieldFrame';
import type { PickerName } from './FieldPickers';
import { SlotChips } from './SlotChips';

interface TimeFieldsProps {
  form: InterviewForm;
  otherInterviews: readonly Interview[];
  displayTimeZone: string;
  nowMs: number;
  initialDate?: string;
  onOpenPicker(picker: PickerName): void;
}

export function TimeFields({
  form,
  otherInterviews,
  displayTimeZone,
  nowMs,
  initialDate,
  onOpenPicker,
}: TimeFieldsProps) {
  const { t } = useTranslation();
  const { language } = useLocalePreferences();
  const { formatDate, formatDateTime, formatTime, formatWallTime } = useFormatter();
  const { startLocal, timeZone, durationMin, range } = useFormTiming(form);
  const utcOffset = formatUtcOffset(getUtcOffsetMin(range?.startMs ?? nowMs, timeZone));
  const startPrompt = initialDate
    ? t('edit.pickTimeOnDate', { date: formatDate(Date.parse(initialDate), 'UTC') })
    : t('edit.pickStart');

  return (
    <RowGroup>
      <FieldFrame
        form={form}
        name="startLocal"
        icon={CalendarDays}
        footer={
          form.offeredSlots.length > 1 && (
            <SlotChips form={form} otherInterviews={otherInterviews} />
          )
        }
        onPress={() => onOpenPicker('startLocal')}
      >
        <AppText variant="bodyStrong" color={range ? 'text' : 'primaryText'}>
          {range ? formatWallTime(startLocal) : startPrompt}
        </AppText>
        {range && !haveSameUtcOffset(range.startMs, timeZone, displayTimeZone) && (
          <AppText variant="secondary" color="secondaryText">
            {t('edit.inDisplayZone', {
              dateTime: formatDateTime(range.startMs, displayTimeZone),
              city: getTimeZoneCity(displayTimeZone, language),
            })}
          </AppText>
        )}
      </FieldFrame>
      <FieldFrame form={form} name="timeZone" icon={Globe} onPress={() => onOpenPicker('timeZone')}>
        <AppText variant="bodyStrong">{`${getTimeZoneCity(timeZone, language)} (${utcOffset})`}</AppText>
      </FieldFrame>
      <FieldFrame
        form={form}
        name="durationMin"
        icon={Timer}
        onPress={() => onOpenPicker('durationMin')}
      >
        <AppText variant="bodyStrong">
          {t('common.time.minutes', { count: durationMin })}
          {range && (
            <AppText variant="secondary" color="secondaryText">
              {` · ${t('edit.until', { time: formatTime(range.endMs, timeZone) })}`}
            </AppText>
          )}
        </AppText>
      </FieldFrame>
    </RowGroup>
  );
}
