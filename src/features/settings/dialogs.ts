import type { TFunction } from 'i18next';
import type { DialogOptions } from '../../components/modals/Dialog';

export function buildDeleteAllDialog(
  t: TFunction,
  { recordCount, hasCalendarEvents }: { recordCount: number; hasCalendarEvents: boolean },
): DialogOptions {
  return {
    title: t('settings.deleteAllDialog.title'),
    message: t('settings.deleteAllDialog.message', { count: recordCount }),
    checkboxLabel: hasCalendarEvents ? t('calendarExport.alsoRemoveEvents') : undefined,
    confirmLabel: t('settings.deleteAllDialog.confirm'),
    cancelLabel: t('common.cancel'),
    isDestructive: true,
  };
}
