import Globe from 'lucide-react-native/icons/globe';
import { Badge } from '../../../components/ui/Badge';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import type { Interview } from '../../../domain/interview';
import { getTimeRange } from '../../../domain/timeRange';
import { getTimeZoneCity } from '../../../domain/timeZones';
import { haveSameUtcOffset } from '../../../domain/wallTime';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ToneName } from '../../../theme/tokens';
import { getDayIndex } from '../lists/dayIndex';

interface EventZoneBadgeProps {
  interview: Interview;
  displayTimeZone: string;
  tone?: ToneName;
}

/** The start as the invitation gave it ("New York 09:00"), when the display zone shows another. */
export function EventZoneBadge({ interview, displayTimeZone, tone }: EventZoneBadgeProps) {
  const { language } = useLocalePreferences();
  const { formatTime, formatWeekday } = useFormatter();
  const { eventTimeZone } = interview;
  const { startMs } = getTimeRange(interview);

  if (haveSameUtcOffset(startMs, eventTimeZone, displayTimeZone)) {
    return null;
  }

  const city = getTimeZoneCity(eventTimeZone, language);
  const time = formatTime(startMs, eventTimeZone);
  const isSameDay = getDayIndex(startMs, eventTimeZone) === getDayIndex(startMs, displayTimeZone);
  const label = isSameDay
    ? `${city} ${time}`
    : `${city} ${formatWeekday(startMs, eventTimeZone)} ${time}`;

  return <Badge icon={Globe} label={label} tone={tone} />;
}
