import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import type { WritableCalendar } from '../../../services/SystemCalendar';
import { findTargetCalendar } from '../calendarEvents';
import { CalendarSheet } from '../components/CalendarSheet';
import { useCalendarAccess } from './useCalendarAccess';

/** The target calendar for Settings. Only `openCalendarSheet` prompts for permission. */
export function useCalendarSetting() {
  const { t } = useTranslation();
  const { systemCalendar } = useServices();
  const { calendarId: selectedCalendarId } = useSettings();
  const updateSettings = useUpdateSettings();
  const runWithCalendarAccess = useCalendarAccess();
  const [calendars, setCalendars] = useState<WritableCalendar[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const targetCalendar = findTargetCalendar(calendars, selectedCalendarId);

  useEffect(() => {
    async function loadCalendars() {
      if (await systemCalendar.hasPermission()) {
        setCalendars(await systemCalendar.listWritableCalendars());
      }
    }
    loadCalendars().catch(() => {
      // The row shows no calendar, and opening it reports the failure.
    });
  }, [systemCalendar]);

  function openCalendarSheet() {
    return runWithCalendarAccess(async () => {
      setCalendars(await systemCalendar.listWritableCalendars());
      setIsSheetOpen(true);
    });
  }

  function selectCalendar(calendarId: string) {
    setIsSheetOpen(false);
    updateSettings({ calendarId }).catch(() => showToast(t('common.saveFailed'), 'error'));
  }

  const calendarSheet = (
    <CalendarSheet
      isOpen={isSheetOpen}
      calendars={calendars}
      selectedCalendarId={targetCalendar?.id}
      onSelect={selectCalendar}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return { calendarTitle: targetCalendar?.title ?? null, openCalendarSheet, calendarSheet };
}
