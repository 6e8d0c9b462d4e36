import { useMutation } from '@tanstack/react-query';
import moment from 'moment-timezone';
import { useEffect, useRef, useState } from 'react';
import {
  EXTRACTED_FIELDS,
  MAX_IMAGE_BASE64_LENGTH,
  type ExtractionRequest,
  type ExtractionResult,
} from '../../../../contract';
import { ExtractionError, type ExtractionFailure } from '../../../api/ExtractionClient';
import { useServices } from '../../../contexts/ServicesContext';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import type { ExtractedInvitation } from '../../../navigation/types';
import type { InvitationInput } from './useInvitationInput';

export type ImportFailure = Exclude<ExtractionFailure, 'cancelled'> | 'offline' | 'nothing_found';

function createRequest({ text, screenshot }: InvitationInput, timeZone: string): ExtractionRequest {
  const referenceTime = moment.tz(timeZone).toISOString(true);
  return screenshot
    ? { imageBase64: screenshot.base64, mime: 'image/jpeg', referenceTime }
    : { text, referenceTime };
}

function hasAnyField(result: ExtractionResult): boolean {
  return EXTRACTED_FIELDS.some(field => result[field] !== (field === 'platform' ? 'other' : null));
}

function getImportFailure(error: Error, isOnline: boolean): ImportFailure | null {
  const failure = error instanceof ExtractionError ? error.failure : 'server_error';
  if (failure === 'cancelled') {
    return null;
  }
  return failure === 'unreachable' && !isOnline ? 'offline' : failure;
}

export function useExtraction(onExtracted: (invitation: ExtractedInvitation) => void) {
  const { extractionClient, networkMonitor } = useServices();
  const displayTimeZone = useDisplayTimeZone();
  const controllerRef = useRef<AbortController>(null);
  const [isOnline, setIsOnline] = useState(true);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const mutation = useMutation({
    mutationFn: (request: ExtractionRequest) => {
      controllerRef.current = new AbortController();
      return extractionClient.extractInvitation(request, controllerRef.current.signal);
    },
  });

  useEffect(() => networkMonitor.subscribeToConnectivity(setIsOnline), [networkMonitor]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleResult(result: ExtractionResult, { text, screenshot }: InvitationInput) {
    if (hasAnyField(result)) {
      const sourceText = result.sourceText || (screenshot ? '' : text);
      onExtracted({ result: { ...result, sourceText }, screenshot });
    } else {
      setFailure('nothing_found');
    }
  }

  function startExtraction(input: InvitationInput) {
    if (input.screenshot && input.screenshot.base64.length > MAX_IMAGE_BASE64_LENGTH) {
      setFailure('too_large');
    } else if (!isOnline && failure === null) {
      // A retry is always sent, since the system's connectivity report can be wrong.
      setFailure('offline');
    } else {
      setFailure(null);
      mutation.mutate(createRequest(input, displayTimeZone), {
        onSuccess: result => handleResult(result, input),
        onError: error => setFailure(getImportFailure(error, isOnline)),
      });
    }
  }

  /** Resetting the mutation detaches its callbacks, so a late reply is ignored. */
  function cancelExtraction() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return {
    isOnline,
    isExtracting: mutation.isPending,
    failure,
    startExtraction,
    cancelExtraction,
    clearFailure: () => setFailure(null),
  };
}
