import type { TFunction } from 'i18next';
import type { DialogOptions } from '../../components/modals/Dialog';

export type CalendarDialogName = 'denied' | 'alreadyAdded' | 'updateAfterEdit' | 'remove';

export function buildCalendarDialog(t: TFunction, name: CalendarDialogName): DialogOptions {
  return {
    title: t(`calendarExport.dialogs.${name}.title`),
    message: t(`calendarExport.dialogs.${name}.message`),
    confirmLabel: t(`calendarExport.dialogs.${name}.confirm`),
    cancelLabel: t('calendarExport.notNow'),
    isDestructive: name === 'remove',
  };
}
