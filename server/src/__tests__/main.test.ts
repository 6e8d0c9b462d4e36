import { once } from 'node:events';
import sharp from 'sharp';
import {
  createBlankImage,
  createJpegDeclaringSize,
  createNoiseJpeg,
  readScreenshot,
} from '../../testing/images';
import { buildImageRequest, postExtract } from '../../testing/requests';
import { buildServer, startServer } from '../../testing/startServer';

const ENGLISH_CHAT = readScreenshot('dev-en-103');
const REFERENCE_TIME = '2027-01-12T17:41:00+08:00';

let server;

function cropToOneLine() {
  return sharp(ENGLISH_CHAT).extract({ left: 40, top: 395, width: 480, height: 48 }).toBuffer();
}

async function postImage(jpeg) {
  const response = await postExtract(server.url, buildImageRequest(await jpeg, REFERENCE_TIME));
  return { status: response.status, ...(await response.json()) };
}

beforeAll(buildServer);

describe('the built server', () => {
  beforeAll(async () => {
    server = await startServer({ OCR_WORKER_COUNT: '1' });
  });
  afterAll(() => server.stopProcess());

  it('extracts an English screenshot', async () => {
    expect(await postImage(ENGLISH_CHAT)).toMatchObject({
      company: 'Yuanfan Trading',
      position: 'Spanish Market Specialist',
      startLocal: '2027-11-26T17:30',
      meetingId: '804 116 2937',
    });
  });

  it('extracts a Chinese screenshot with a link wrapped in a green bubble', async () => {
    expect(await postImage(readScreenshot('dev-zh-038'))).toMatchObject({
      startLocal: '2027-01-13T09:30',
      meetingUrl: 'https://meeting.tencent.com/s/tB7qMx4EoHc1',
      meetingId: '208 746 915',
      flagReasons: { meetingUrl: 'ocr_token' },
    });
  });

  it('reads a dark mail without its status bar, time stamp and buttons', async () => {
    const { sourceText } = await postImage(readScreenshot('dev-zh-104'));

    expect(sourceText).toContain('16 Aug (Mon) 10:30am');
    expect(sourceText).not.toMatch(/20:19|08:02|收件箱|转发/);
  });

  it('reads a screenshot that is cropped to one bubble', async () => {
    const jpeg = sharp(ENGLISH_CHAT).extract({ left: 20, top: 260, width: 540, height: 390 });

    expect((await postImage(jpeg.toBuffer())).meetingId).toBe('804 116 2937');
  });

  it('reads and flags a narrow screenshot', async () => {
    expect(await postImage(sharp(ENGLISH_CHAT).resize(400).toBuffer())).toMatchObject({
      meetingId: '804 116 2937',
      flagReasons: { meetingId: 'narrow_image' },
    });
  });

  it.each([
    ['a truncated JPEG', () => ENGLISH_CHAT.subarray(0, 9_000), 422, /not a complete JPEG/],
    ['a file that is no image', () => Buffer.from('%PDF-1.7'), 422, /not a complete JPEG/],
    ['a PNG', () => sharp(ENGLISH_CHAT).png().toBuffer(), 422, /not a complete JPEG/],
    ['noise', () => createNoiseJpeg(1_600), 422, /no readable text/],
    ['a blank image', () => createBlankImage(1, 1_600).jpeg().toBuffer(), 422, /no readable text/],
    ['huge declared dimensions', () => createJpegDeclaringSize(16_000), 413, /16000 x 16000/],
  ])('rejects %s and reads the next image', async (_name, createImage, status, messagePattern) => {
    expect(await postImage(createImage())).toMatchObject({
      status,
      message: expect.stringMatching(messagePattern),
    });
    expect((await postImage(cropToOneLine())).status).toBe(200);
  });
});

describe('the server process', () => {
  beforeEach(async () => {
    server = await startServer({ OCR_WORKER_COUNT: '1' });
  });
  afterEach(() => server.stopProcess());

  it('logs neither content nor the client address', async () => {
    const logLines = [];
    server.log.on('line', line => logLines.push(line));

    await postExtract(server.url, { text: 'Interview at Yuanfan' });
    await postImage(ENGLISH_CHAT);
    await postExtract(server.url, { text: 'Interview', referenceTime: 'Yuanfan' });
    await fetch(`${server.url}/Yuanfan?company=Yuanfan`);
    await server.stopProcess();

    const statusCodes = logLines.flatMap(line => JSON.parse(line).res?.statusCode ?? []);
    expect(statusCodes).toEqual([200, 200, 400, 404]);
    expect(logLines.join()).not.toMatch(/Yuanfan|127\.0\.0\.1|\/9j\//);
  });

  it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
    const resultPromise = postImage(ENGLISH_CHAT);
    await once(server.log, 'line');

    expect(await server.stopProcess()).toBe(0);
    expect((await resultPromise).status).toBe(200);
  });
});
