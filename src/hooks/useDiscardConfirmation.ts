import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { DialogOptions } from '../components/modals/Dialog';
import { useDialog } from '../contexts/DialogContext';

export function buildDiscardDialog(t: TFunction): DialogOptions {
  return {
    title: t('edit.discard.title'),
    message: t('edit.discard.message'),
    confirmLabel: t('edit.discard.confirm'),
    cancelLabel: t('edit.discard.cancel'),
    isDestructive: true,
  };
}

/** Asks before the user leaves the screen by the header, a gesture or Android back. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useDialog();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    // Only replaceFormWithDetail resets the stack, and it does so once the input has been saved.
    if (action.type === 'RESET' || (await showDialog(buildDiscardDialog(t))).isConfirmed) {
      navigation.dispatch(action);
    }
  });
}
