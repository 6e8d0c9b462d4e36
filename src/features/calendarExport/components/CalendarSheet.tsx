import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { EmptyState } from '../../../components/ui/EmptyState';
import { OptionRow } from '../../../components/ui/OptionRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { WritableCalendar } from '../../../services/SystemCalendar';
import { radius } from '../../../theme/tokens';

interface CalendarSheetProps {
  isOpen: boolean;
  calendars: WritableCalendar[];
  selectedCalendarId?: string;
  onSelect(calendarId: string): void;
  onClose(): void;
}

export function CalendarSheet({
  isOpen,
  calendars,
  selectedCalendarId,
  onSelect,
  onClose,
}: CalendarSheetProps) {
  const { t } = useTranslation();
  const hasCalendars = calendars.length > 0;

  return (
    <Sheet
      isOpen={isOpen}
      title={t('calendarExport.sheet.title')}
      subtitle={hasCalendars ? t('calendarExport.sheet.subtitle') : undefined}
      onClose={onClose}
    >
      {hasCalendars ? (
        <RowGroup>
          {calendars.map(calendar => (
            <OptionRow
              key={calendar.id}
              title={calendar.title}
              subtitle={calendar.accountName}
              leading={<View style={[styles.colorDot, { backgroundColor: calendar.color }]} />}
              isSelected={calendar.id === selectedCalendarId}
              onPress={() => onSelect(calendar.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon={CalendarX}
          title={t('calendarExport.sheet.emptyTitle')}
          message={t('calendarExport.sheet.emptyMessage')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  colorDot: { width: 14, height: 14, borderRadius: radius.pill },
});
