import type { FastifyRequest } from 'fastify';

/**
 * Invitations hold names and passcodes. Fastify's default serializers log the client address,
 * the URL and error messages, which can quote their input.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error: Error) => ({
    type: error.name,
    message: '[redacted]',
    stack: error.stack?.replace(error.message, '[redacted]') ?? '',
  }),
};
