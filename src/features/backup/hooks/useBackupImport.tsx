import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useDialog } from '../../../contexts/DialogContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useStorage } from '../../../contexts/StorageContext';
import { InterviewLimitError } from '../../../storage/InterviewRepository';
import { useCalendarExport } from '../../calendarExport';
import { useRequestReminderPermission } from '../../reminders';
import { MAX_BACKUP_BYTES, parseBackup, type Backup } from '../backupFile';
import { ImportModeSheet } from '../components/ImportModeSheet';
import { buildInvalidBackupDialog, buildMergeLimitDialog, buildReplaceDialog } from '../dialogs';
import { importBackup, previewImport, type ImportMode, type ImportPreview } from '../importBackup';

export function useBackupImport() {
  const { t } = useTranslation();
  const { backupFileSystem } = useServices();
  const { interviewRepository } = useStorage();
  const { showDialog } = useDialog();
  const { removeEvents } = useCalendarExport();
  const requestReminderPermission = useRequestReminderPermission();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);

  async function runImportStep(step: () => Promise<void>) {
    setIsImporting(true);
    try {
      await step();
    } catch (error) {
      if (error instanceof InterviewLimitError) {
        showDialog(buildMergeLimitDialog(t));
      } else {
        showToast(t('backup.importFailed'), 'error');
      }
    }
    setIsImporting(false);
  }

  async function previewPickedFile() {
    const file = await backupFileSystem.pickFile(MAX_BACKUP_BYTES);
    if (file.status === 'cancelled') {
      return;
    }
    if (file.status !== 'selected') {
      showDialog(buildInvalidBackupDialog(t, { code: file.status }));
      return;
    }
    const result = parseBackup(file.text);
    if (result.status === 'invalid') {
      showDialog(buildInvalidBackupDialog(t, result.error));
      return;
    }
    const { interviews } = await interviewRepository.loadSnapshot();
    setPreview(previewImport(interviews, result.backup));
    setIsSheetOpen(true);
  }

  async function commitBackup(backup: Backup, mode: ImportMode) {
    await importBackup(interviewRepository, backup, mode);
    showToast(t(`backup.modes.${mode}.done`));
    // On a new phone, an import takes the place of the first save.
    await requestReminderPermission();
  }

  async function selectMode({ backup, plans }: ImportPreview, mode: ImportMode) {
    setIsSheetOpen(false);
    if (mode === 'merge') {
      await runImportStep(() => commitBackup(backup, 'merge'));
      return;
    }
    const { isConfirmed, isChecked } = await showDialog(buildReplaceDialog(t, plans.replace));
    if (isConfirmed) {
      await runImportStep(async () => {
        await commitBackup(backup, 'replace');
        await removeEvents(isChecked ? plans.replace.removedInterviews : []);
      });
    }
  }

  const importSheet = preview && (
    <ImportModeSheet
      isOpen={isSheetOpen}
      preview={preview}
      onSelect={mode => selectMode(preview, mode)}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return { pickBackup: () => runImportStep(previewPickedFile), isImporting, importSheet };
}
