import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { Dialog, type DialogOptions, type DialogResult } from '../components/modals/Dialog';
import { useRequiredContext } from './useRequiredContext';

interface DialogRequest {
  options: DialogOptions;
  resolve(result: DialogResult): void;
}

interface DialogControls {
  /** Resolves when the user answers. Dialogs requested meanwhile are shown in order. */
  showDialog(options: DialogOptions): Promise<DialogResult>;
}

const DialogContext = createContext<DialogControls | null>(null);
const CancelDialogsContext = createContext<(() => void) | null>(null);

export function DialogProvider({ children }: PropsWithChildren) {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const currentRequest = requests.at(0);
  const controls = useMemo<DialogControls>(
    () => ({
      showDialog: options =>
        new Promise(resolve => setRequests(queue => [...queue, { options, resolve }])),
    }),
    [],
  );

  function closeDialog(result: DialogResult) {
    setRequests(queue => queue.filter(request => request !== currentRequest));
    currentRequest?.resolve(result);
  }

  function cancelDialogs() {
    setRequests([]);
    requests.forEach(request => request.resolve({ isConfirmed: false, isChecked: false }));
  }

  return (
    <DialogContext value={controls}>
      <CancelDialogsContext value={cancelDialogs}>{children}</CancelDialogsContext>
      {currentRequest && (
        <Dialog
          key={currentRequest.options.title}
          {...currentRequest.options}
          onClose={closeDialog}
        />
      )}
    </DialogContext>
  );
}

export function useDialog(): DialogControls {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

/** Apart from `useDialog`, whose callers must not render again for each dialog. */
export function useCancelDialogs(): () => void {
  return useRequiredContext(CancelDialogsContext, 'DialogProvider');
}
