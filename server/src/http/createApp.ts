import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { MAX_IMAGE_BASE64_LENGTH, REQUEST_TIMEOUT_MS } from '../../../contract';
import type { Config } from '../config';
import { extractInvitation } from '../extraction';
import { extractRecognizedInvitation } from '../ocr/extractRecognizedInvitation';
import type { OcrPool } from '../ocr/OcrPool';
import { RequestError } from '../RequestError';
import { handleError } from './handleError';
import { logSerializers } from './logSerializers';
import { parseExtractionRequest } from './parseExtractionRequest';

/** Room for the other fields, and for JSON encoders that escape each `/` of the base64. */
const BODY_OVERHEAD_BYTES = 128 * 1024;

/** Fastify's `request.signal` also aborts as soon as the body has been read. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}

export async function createApp(
  config: Config,
  ocrPool: Pick<OcrPool, 'recognizeText'>,
): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_IMAGE_BASE64_LENGTH + BODY_OVERHEAD_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    logger: { level: config.LOG_LEVEL, serializers: logSerializers },
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'Expected POST /extract or GET /health' }),
  );
  // A connection that stays alive after its last reply would block the shutdown.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new RequestError('rate_limited', `More than ${max} requests in one minute`),
  });

  app.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, () => ({
    status: 'ok',
  }));

  app.post('/extract', async (request, reply) => {
    const body = parseExtractionRequest(request.body);
    const referenceTime = body.referenceTime ?? new Date().toISOString();
    if (body.text !== undefined) {
      return extractInvitation(body.text, referenceTime);
    }
    const jpeg = Buffer.from(body.imageBase64, 'base64');
    const recognition = await ocrPool.recognizeText(jpeg, createDisconnectSignal(reply));
    return extractRecognizedInvitation(recognition, referenceTime);
  });

  return app;
}
