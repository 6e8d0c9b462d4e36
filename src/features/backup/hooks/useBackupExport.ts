import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useDialog } from '../../../contexts/DialogContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useStorage } from '../../../contexts/StorageContext';
import { getWallTime } from '../../../domain/wallTime';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import { serializeBackup } from '../backupFile';
import { buildPartialExportDialog } from '../dialogs';

export function useBackupExport() {
  const { t } = useTranslation();
  const { backupFileSystem } = useServices();
  const { interviewRepository, settingsRepository } = useStorage();
  const { showDialog } = useDialog();
  const displayTimeZone = useDisplayTimeZone();
  const [isExporting, setIsExporting] = useState(false);

  async function shareBackup() {
    const { interviews, invalidRecordCount } = await interviewRepository.loadSnapshot();
    if (invalidRecordCount > 0) {
      const { isConfirmed } = await showDialog(buildPartialExportDialog(t, invalidRecordCount));
      if (!isConfirmed) {
        return;
      }
    }
    const settings = await settingsRepository.loadSettings();
    const nowMs = Date.now();
    const [date] = getWallTime(nowMs, displayTimeZone).split('T');
    await backupFileSystem.shareFile(
      `NextRound-backup-${date}.json`,
      serializeBackup(interviews, { ...settings, displayTimeZone }, nowMs),
    );
  }

  /** Announces no success, because the share sheet does not report whether the file was saved. */
  async function exportBackup() {
    setIsExporting(true);
    await shareBackup().catch(() => showToast(t('backup.exportFailed'), 'error'));
    setIsExporting(false);
  }

  return { exportBackup, isExporting };
}
