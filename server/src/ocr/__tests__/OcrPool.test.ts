import { once } from 'node:events';
import { join } from 'node:path';
import { BroadcastChannel } from 'node:worker_threads';
import { createBlankImage } from '../../../testing/images';
import { OcrPool } from '../OcrPool';

const JOB_TIMEOUT_MS = 15_000;

let pool;
let readableJpeg;
let hangingJpeg;
let crashingJpeg;

async function startPool(workerCount) {
  const workerFilePath = join(__dirname, 'fakeWorker.js');
  pool = new OcrPool({ workerFilePath, workerCount, jobTimeoutMs: JOB_TIMEOUT_MS });
  await pool.waitUntilReady();
}

/** `outcome` resolves to the job's result or error. */
function submitJob(jpeg) {
  const client = new AbortController();
  return { client, outcome: pool.recognizeText(jpeg, client.signal).catch(error => error) };
}

async function startHangingJob() {
  const channel = new BroadcastChannel('hang');
  const job = submitJob(hangingJpeg);
  const [{ data: threadId }] = await once(channel, 'message');
  channel.close();
  return { ...job, threadId };
}

async function getNextThreadId() {
  return Number((await submitJob(readableJpeg).outcome).text.replace('Thread ', ''));
}

beforeAll(async () => {
  [readableJpeg, hangingJpeg, crashingJpeg] = await Promise.all(
    [1, 2, 3].map(height => createBlankImage(800, height).jpeg().toBuffer()),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

beforeEach(() => startPool(1));

afterEach(() => pool.terminateWorkers());

it('reuses a worker between jobs', async () => {
  const firstThreadId = await getNextThreadId();

  expect((await getNextThreadId()) - firstThreadId).toBe(0);
});

it('fails a job at its deadline and replaces the stuck worker', async () => {
  const job = await startHangingJob();

  jest.advanceTimersByTime(JOB_TIMEOUT_MS);

  expect((await job.outcome).code).toBe('server_busy');
  expect(await getNextThreadId()).toBeGreaterThan(job.threadId);
});

it('stops a running job when its client disconnects', async () => {
  const job = await startHangingJob();

  job.client.abort();

  expect(await getNextThreadId()).toBeGreaterThan(job.threadId);
});

it('replaces a worker that crashes', async () => {
  expect((await submitJob(crashingJpeg).outcome).message).toBe('worker exited with code: 1');
  expect(await getNextThreadId()).toBeGreaterThan(0);
});

it('rejects a corrupt image without waiting for a worker', async () => {
  await startHangingJob();

  expect((await submitJob(Buffer.from('text')).outcome).code).toBe('unreadable_image');
});

it('refuses a job while the queue is full, and still runs the queued jobs', async () => {
  const runningJob = await startHangingJob();
  const queuedJobs = Array.from({ length: 3 }, () => submitJob(readableJpeg));

  expect((await submitJob(readableJpeg).outcome).message).toBe('The recognition queue is full');

  runningJob.client.abort();
  const results = await Promise.all(queuedJobs.map(job => job.outcome));
  expect(results.map(result => result.originalWidth)).toEqual([800, 800, 800]);
});

it('never runs a queued job whose client has disconnected', async () => {
  const runningJob = await startHangingJob();
  const queuedJob = submitJob(hangingJpeg);

  queuedJob.client.abort();
  await queuedJob.outcome;
  runningJob.client.abort();

  expect(await getNextThreadId()).toBe(runningJob.threadId + 1);
});

it('divides a lone job between two workers', async () => {
  await pool.terminateWorkers();
  await startPool(2);

  const { text } = await submitJob(readableJpeg).outcome;

  expect(new Set(text.match(/Thread \d+/g)).size).toBe(2);
});
