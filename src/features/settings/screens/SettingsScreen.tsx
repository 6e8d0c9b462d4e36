import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayTimeZoneSheet } from '../../../components/modals/DisplayTimeZoneSheet';
import { showToast } from '../../../components/modals/ToastHost';
import { useAppStore } from '../../../contexts/StorageContext';
import { useInterviewsQuery } from '../../../hooks/useInterviews';
import { useDisplayTimeZone, useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import type { RootStackScreenProps } from '../../../navigation/types';
import { useBackupExport, useBackupImport } from '../../backup';
import { useCalendarSetting } from '../../calendarExport';
import { ReminderCheckSheet, selectReminderStatus } from '../../reminders';
import { useDeleteAllInterviews } from '../hooks/useDeleteAllInterviews';
import { SettingsScreenView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { defaultReminderOffsetsMin } = useSettings();
  const updateSettings = useUpdateSettings();
  const displayTimeZone = useDisplayTimeZone();
  const { data: snapshot } = useInterviewsQuery();
  const reminderStatus = useAppStore(selectReminderStatus);
  const { calendarTitle, openCalendarSheet, calendarSheet } = useCalendarSetting();
  const { exportBackup, isExporting } = useBackupExport();
  const { pickBackup, isImporting, importSheet } = useBackupImport();
  const { canDeleteAll, confirmDeleteAll } = useDeleteAllInterviews();
  const [openSheet, setOpenSheet] = useState<'time_zone' | 'reminder_check' | null>(null);

  function saveDefaultReminders(offsetsMin: number[]) {
    updateSettings({ defaultReminderOffsetsMin: offsetsMin }).catch(() =>
      showToast(t('common.saveFailed'), 'error'),
    );
  }

  return (
    <>
      <SettingsScreenView
        displayTimeZone={displayTimeZone}
        calendarTitle={calendarTitle}
        defaultReminderOffsetsMin={defaultReminderOffsetsMin}
        reminderStatus={reminderStatus}
        interviewCount={snapshot?.interviews.length ?? null}
        isExporting={isExporting}
        isImporting={isImporting}
        canDeleteAll={canDeleteAll}
        onBack={navigation.goBack}
        onOpenTimeZones={() => setOpenSheet('time_zone')}
        onOpenCalendars={openCalendarSheet}
        onChangeDefaultReminders={saveDefaultReminders}
        onCheckReminders={() => setOpenSheet('reminder_check')}
        onExportBackup={exportBackup}
        onImportBackup={pickBackup}
        onDeleteAll={confirmDeleteAll}
      />
      <DisplayTimeZoneSheet isOpen={openSheet === 'time_zone'} onClose={() => setOpenSheet(null)} />
      <ReminderCheckSheet
        isOpen={openSheet === 'reminder_check'}
        onClose={() => setOpenSheet(null)}
      />
      {calendarSheet}
      {importSheet}
    </>
  );
}
