import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { appendParagraph } from '../../../domain/text';
import type { Screenshot } from '../../../services/ScreenshotPicker';

/** A screenshot takes precedence. The text is kept, and shows again when it is removed. */
export interface InvitationInput {
  text: string;
  screenshot: Screenshot | null;
}

export type PickFailure = 'permission_denied' | 'unreadable';

export function useInvitationInput(onChange: () => void) {
  const { t } = useTranslation();
  const { clipboard, screenshotPicker } = useServices();
  const [input, setInput] = useState<InvitationInput>({ text: '', screenshot: null });
  const [pickFailure, setPickFailure] = useState<PickFailure | null>(null);

  function updateInput(changes: Partial<InvitationInput>) {
    setInput(currentInput => ({ ...currentInput, ...changes }));
    setPickFailure(null);
    onChange();
  }

  /** Appends, since an invitation in a chat often arrives as several messages. */
  async function pasteText() {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') {
      showToast(t('importing.clipboardEmpty'), 'error');
    } else {
      updateInput({ text: appendParagraph(input.text, clipboardText) });
    }
  }

  async function pickScreenshot() {
    const pickResult = await screenshotPicker.pickScreenshot();
    if (pickResult.status === 'selected') {
      updateInput({ screenshot: pickResult.screenshot });
    } else if (pickResult.status !== 'cancelled') {
      setPickFailure(pickResult.status);
    }
  }

  return { input, pickFailure, updateInput, pasteText, pickScreenshot };
}
