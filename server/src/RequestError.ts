import type { ErrorCode } from '../../contract';

/** A refusal that the client receives as `{code, message}`. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
