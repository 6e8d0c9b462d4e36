import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../../../contract';
import { RequestError } from '../RequestError';

const BUSY_RETRY_AFTER_SECONDS = 5;

function getErrorCode(error: FastifyError | RequestError): ErrorCode | null {
  if (error instanceof RequestError) {
    return error.code;
  }
  const { statusCode = 500 } = error;
  if (statusCode === HTTP_STATUS_BY_ERROR_CODE.payload_too_large) {
    return 'payload_too_large';
  }
  return statusCode < 500 ? 'invalid_request' : null;
}

export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const code = getErrorCode(error);
  if (code === null) {
    request.log.error({ err: error }, 'request failed');
    return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
  }
  if (code === 'server_busy') {
    reply.header('retry-after', BUSY_RETRY_AFTER_SECONDS);
  }
  return reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message: error.message });
}
