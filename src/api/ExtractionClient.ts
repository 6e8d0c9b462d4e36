import type { ExtractionRequest, ExtractionResult } from '../../contract';

export type ExtractionFailure =
  | 'cancelled'
  | 'unreachable'
  | 'timeout'
  | 'server_busy'
  | 'server_error'
  | 'too_large'
  | 'unreadable_image';

export class ExtractionError extends Error {
  readonly failure: ExtractionFailure;

  constructor(failure: ExtractionFailure) {
    super(`POST /extract failed: ${failure}`);
    this.failure = failure;
  }
}

export interface ExtractionClient {
  /** Rejects with an ExtractionError, whose failure is `cancelled` once `signal` aborts. */
  extractInvitation(request: ExtractionRequest, signal: AbortSignal): Promise<ExtractionResult>;
}
