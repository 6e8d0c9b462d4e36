import { once } from 'node:events';
import { extractionResultSchema, MAX_IMAGE_BYTES } from '../../../../contract';
import { buildImageRequest, postExtract } from '../../../testing/requests';
import { parseConfig } from '../../config';
import { RequestError } from '../../RequestError';
import { createApp } from '../createApp';

const INVITATION =
  'Frontend Engineer interview at Acme, 12 May 14:00 Beijing time, Tencent Meeting ID 123 456 789';
const IMAGE_REQUEST = buildImageRequest(Buffer.from('jpeg'));

let app;
let recognizeText;

async function setUpApp(environment = {}) {
  recognizeText = jest.fn(async () => ({
    text: INVITATION,
    uncertainWords: [],
    originalWidth: 739,
  }));
  app = await createApp(parseConfig({ LOG_LEVEL: 'silent', ...environment }), { recognizeText });
}

function injectRequest(payload, headers = {}) {
  return app.inject({
    method: 'POST',
    url: '/extract',
    headers: { 'content-type': 'application/json', ...headers },
    payload,
  });
}

afterEach(() => app.close());

describe('with the default settings', () => {
  beforeEach(() => setUpApp());

  it('answers the health check', async () => {
    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  it('extracts text relative to referenceTime', async () => {
    const response = await injectRequest({
      text: INVITATION,
      referenceTime: '2031-05-01T09:00:00+08:00',
    });

    expect(extractionResultSchema.parse(response.json())).toMatchObject({
      company: 'Acme',
      startLocal: '2031-05-12T14:00',
    });
  });

  it('admits an image of exactly the size limit', async () => {
    const response = await injectRequest(buildImageRequest(Buffer.alloc(MAX_IMAGE_BYTES)));

    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['malformed JSON', '{"text": ', /not valid JSON/],
    ['a body that is not an object', 'null', /expected object/],
    ['neither input', {}, /exactly one of text and imageBase64/],
    ['both inputs', { text: INVITATION, ...IMAGE_REQUEST }, /exactly one of text and imageBase64/],
    ['empty text', { text: '' }, /^text:/],
    ['bad base64', { ...IMAGE_REQUEST, imageBase64: '@@@' }, /^imageBase64:/],
    ['another image type', { ...IMAGE_REQUEST, mime: 'image/png' }, /^mime:/],
    [
      'a time without an offset',
      { text: 'a', referenceTime: '2027-05-01T09:00' },
      /^referenceTime:/,
    ],
  ])('answers %s with 400 and serves the next request', async (_name, payload, messagePattern) => {
    const response = await injectRequest(payload);

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(messagePattern),
    });
    expect((await injectRequest({ text: INVITATION })).statusCode).toBe(200);
  });

  it.each([
    ['text', { text: 'a'.repeat(8_001) }],
    ['an image', buildImageRequest(Buffer.alloc(MAX_IMAGE_BYTES + 1))],
    ['a body', { text: INVITATION, padding: 'a'.repeat(3_000_000) }],
  ])('answers %s over the limit with 413', async (_name, payload) => {
    const response = await injectRequest(payload);

    expect([response.statusCode, response.json().code]).toEqual([413, 'payload_too_large']);
  });

  it('answers overload with 503 and Retry-After', async () => {
    recognizeText.mockRejectedValue(new RequestError('server_busy', 'The queue is full'));

    const response = await injectRequest(IMAGE_REQUEST);

    expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '5']);
  });

  it('hides the message of an unexpected error', async () => {
    recognizeText.mockRejectedValue(new Error('Invalid URL: secret'));

    const response = await injectRequest(IMAGE_REQUEST);

    expect([response.statusCode, response.json().message]).toEqual([500, 'Internal server error']);
  });

  it('aborts recognition when the client disconnects, and not before', async () => {
    const signalPromise = new Promise(resolve => {
      recognizeText.mockImplementation((_jpeg, signal) => new Promise(() => resolve(signal)));
    });
    const client = new AbortController();
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const responsePromise = postExtract(url, IMAGE_REQUEST, client.signal);
    const signal = await signalPromise;
    await injectRequest({ text: INVITATION });
    expect(signal.aborted).toBe(false);

    client.abort();

    await Promise.allSettled([responsePromise, once(signal, 'abort')]);
    expect(signal.aborted).toBe(true);
  });
});

describe('the rate limit', () => {
  function postFromAddress(address) {
    return injectRequest({ text: INVITATION }, { 'x-forwarded-for': address });
  }

  it('answers with 429 and Retry-After, whatever an untrusted X-Forwarded-For says', async () => {
    await setUpApp({ RATE_LIMIT_PER_MINUTE: '1' });
    await postFromAddress('127.0.0.2');

    const response = await postFromAddress('127.0.0.3');

    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    await setUpApp({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '127.0.0.1' });
    await postFromAddress('127.0.0.2');

    expect((await postFromAddress('127.0.0.3')).statusCode).toBe(200);
  });

  it('exempts the health check', async () => {
    await setUpApp({ RATE_LIMIT_PER_MINUTE: '1' });
    await app.inject('/health');

    expect((await app.inject('/health')).statusCode).toBe(200);
  });
});
