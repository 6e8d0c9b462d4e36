import type { TFunction } from 'i18next';
import type { DialogOptions } from '../../components/modals/Dialog';
import { MAX_INTERVIEW_COUNT, type Interview } from '../../domain/interview';
import { InterviewLimitError } from '../../hooks/useInterviewMutations';

export function buildPastStartDialog(
  t: TFunction,
  state: 'started' | 'ended',
  dateTime: string,
): DialogOptions {
  return {
    title: t(`edit.pastStart.${state}`),
    message: t(`edit.pastStart.${state}Message`, { dateTime }),
    confirmLabel: t('edit.pastStart.confirm'),
    cancelLabel: t('common.cancel'),
  };
}

export function buildSaveFailureDialog(t: TFunction, error: unknown): DialogOptions {
  return {
    title: t('edit.saveFailed.title'),
    message:
      error instanceof InterviewLimitError
        ? t('edit.saveFailed.limit', { maxCount: MAX_INTERVIEW_COUNT })
        : t('edit.saveFailed.storage'),
    confirmLabel: t('common.ok'),
  };
}

export function buildDeleteDialog(
  t: TFunction,
  { company, calendarEventId }: Interview,
  dateTime: string,
): DialogOptions {
  return {
    title: t('detail.deletion.title'),
    message: t('detail.deletion.message', { company, dateTime }),
    checkboxLabel: calendarEventId === null ? undefined : t('detail.deletion.removeEvent'),
    confirmLabel: t('common.delete'),
    cancelLabel: t('common.cancel'),
    isDestructive: true,
  };
}
