import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { MAX_IMAGE_BASE64_LENGTH } from '../../../contract';
import type { Config } from '../config';
import { extractInvitation } from '../extraction';
import { RequestError } from '../RequestError';
import { handleError } from './handleError';
import { logSerializers } from './logSerializers';
import { parseExtractionRequest } from './parseExtractionRequest';

export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_IMAGE_BASE64_LENGTH + 1024,
    trustProxy: config.TRUST_PROXY,
    logger: { level: config.LOG_LEVEL, serializers: logSerializers },
  });
  app.setErrorHandler(handleError);
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new RequestError('rate_limited', `More than ${max} requests in one minute`),
  });
  app.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, () => ({ status: 'ok' }));
  app.post('/extract', async request => {
    const body = parseExtractionRequest(request.body);
    if (body.text === undefined) {
      throw new RequestError('unreadable_image', 'Only text is supported');
    }
    return extractInvitation(body.text, body.referenceTime ?? new Date().toISOString());
  });
  return app;
}
