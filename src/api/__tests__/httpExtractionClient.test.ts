import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpExtractionClient } from '../httpExtractionClient';

const MINIMAL_REPLY = {
  company: 'Acme',
  position: null,
  startLocal: '2027-05-12T14:00',
  timeZone: 'Asia/Shanghai',
  durationMin: null,
  platform: 'tencent_meeting',
  meetingUrl: null,
  meetingId: '123 456 789',
  passcode: null,
  confidence: { company: 0.95 },
};

let server;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function setReply(statusCode, body) {
  server.on('request', (_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify(body)),
  );
}

function sendRequest(signal = new AbortController().signal) {
  const client = createHttpExtractionClient(`http://127.0.0.1:${server.address().port}`);
  return client.extractInvitation({ text: 'Invitation' }, signal);
}

it('accepts a reply without the optional fields', async () => {
  setReply(200, MINIMAL_REPLY);

  await expect(sendRequest()).resolves.toMatchObject({
    company: 'Acme',
    messageType: 'invitation',
    alternativeStartsLocal: [],
  });
});

it('reports a malformed reply as a server error', async () => {
  setReply(200, { ...MINIMAL_REPLY, startLocal: 'tomorrow' });

  await expect(sendRequest()).rejects.toMatchObject({ failure: 'server_error' });
});

it.each([
  [413, 'too_large'],
  [422, 'unreadable_image'],
  [429, 'server_busy'],
  [500, 'server_error'],
  [503, 'server_busy'],
])('reports status %d as %s', async (statusCode, expectedFailure) => {
  setReply(statusCode, {});

  await expect(sendRequest()).rejects.toMatchObject({ failure: expectedFailure });
});

it('reports a dropped connection as unreachable', async () => {
  server.on('request', request => request.destroy());

  await expect(sendRequest()).rejects.toMatchObject({ failure: 'unreachable' });
});

it('times out after 20 s', async () => {
  const reply = sendRequest();
  await once(server, 'request');

  jest.advanceTimersByTime(20_000);

  await expect(reply).rejects.toMatchObject({ failure: 'timeout' });
});

it('reports an abort by the caller as cancelled', async () => {
  const controller = new AbortController();
  const reply = sendRequest(controller.signal);
  await once(server, 'request');

  controller.abort();

  await expect(reply).rejects.toMatchObject({ failure: 'cancelled' });
});
