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

  return (
    <DialogContext value={controls}>
      {children}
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
