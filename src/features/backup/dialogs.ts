import type { TFunction } from 'i18next';
import type { DialogOptions } from '../../components/modals/Dialog';
import { MAX_INTERVIEW_COUNT } from '../../domain/interview';
import type { BackupError } from './backupFile';
import type { ImportPlan } from './importBackup';

export function buildInvalidBackupDialog(t: TFunction, error: BackupError): DialogOptions {
  const cause = t(`backup.errors.${error.code}`, { ...error, maxCount: MAX_INTERVIEW_COUNT });
  return {
    title: t('backup.invalid.title'),
    message: t('backup.invalid.message', { cause }),
    confirmLabel: t('common.ok'),
  };
}

export function buildReplaceDialog(t: TFunction, { removedInterviews }: ImportPlan): DialogOptions {
  const hasCalendarEvents = removedInterviews.some(interview => interview.calendarEventId !== null);
  return {
    title: t('backup.replaceDialog.title'),
    message:
      removedInterviews.length === 0
        ? t('backup.replaceDialog.message')
        : t('backup.replaceDialog.messageWithRemovals', { count: removedInterviews.length }),
    checkboxLabel: hasCalendarEvents ? t('calendarExport.alsoRemoveEvents') : undefined,
    confirmLabel: t('backup.modes.replace.title'),
    cancelLabel: t('common.cancel'),
    isDestructive: true,
  };
}

export function buildMergeLimitDialog(t: TFunction): DialogOptions {
  return {
    title: t('backup.mergeLimit.title'),
    message: t('backup.mergeLimit.message', { maxCount: MAX_INTERVIEW_COUNT }),
    confirmLabel: t('common.ok'),
  };
}

export function buildPartialExportDialog(t: TFunction, invalidRecordCount: number): DialogOptions {
  return {
    title: t('backup.partialExport.title', { count: invalidRecordCount }),
    message: t('backup.partialExport.message'),
    confirmLabel: t('backup.partialExport.confirm'),
    cancelLabel: t('common.cancel'),
  };
}
