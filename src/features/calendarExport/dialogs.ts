import type { TFunction } from 'i18next';
import type { DialogOptions } from '../../components/modals/Dialog';

type CalendarDialogName = 'denied' | 'alreadyAdded' | 'updateAfterEdit' | 'remove';

export function buildCalendarDialog(name: CalendarDialogName, t: TFunction): DialogOptions {
  return {
    title: t(`calendarExport.dialogs.${name}.title`),
    message: t(`calendarExport.dialogs.${name}.message`),
    confirmLabel: t(`calendarExport.dialogs.${name}.confirm`),
    cancelLabel: t('calendarExport.notNow'),
    isDestructive: name === 'remove',
  };
}
