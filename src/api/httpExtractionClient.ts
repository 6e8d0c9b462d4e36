import axios from 'axios';
import {
  extractionResultSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  REQUEST_TIMEOUT_MS,
} from '../../contract';
import { ExtractionError, type ExtractionClient, type ExtractionFailure } from './ExtractionClient';

const FAILURE_BY_HTTP_STATUS: Partial<Record<number, ExtractionFailure>> = {
  [HTTP_STATUS_BY_ERROR_CODE.payload_too_large]: 'too_large',
  [HTTP_STATUS_BY_ERROR_CODE.unreadable_image]: 'unreadable_image',
  [HTTP_STATUS_BY_ERROR_CODE.rate_limited]: 'server_busy',
  [HTTP_STATUS_BY_ERROR_CODE.server_busy]: 'server_busy',
};

function classifyError(error: unknown, callerSignal: AbortSignal): ExtractionFailure {
  if (axios.isCancel(error)) {
    return callerSignal.aborted ? 'cancelled' : 'timeout';
  }
  if (!axios.isAxiosError(error)) {
    return 'server_error';
  }
  if (error.response === undefined) {
    return 'unreachable';
  }
  return FAILURE_BY_HTTP_STATUS[error.response.status] ?? 'server_error';
}

export function createHttpExtractionClient(serverUrl: string): ExtractionClient {
  // React Native sends cookies by default, which would let a proxy link requests to one user.
  const httpClient = axios.create({ baseURL: serverUrl, withCredentials: false });

  return {
    async extractInvitation(request, signal) {
      // axios's `timeout` reads as a network error on Android and counts only idle time on iOS.
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      signal.addEventListener('abort', () => controller.abort());
      try {
        const response = await httpClient.post('/extract', request, { signal: controller.signal });
        return extractionResultSchema.parse(response.data);
      } catch (error) {
        throw new ExtractionError(classifyError(error, signal));
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
