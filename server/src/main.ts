import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { REQUEST_TIMEOUT_MS } from '../../contract';
import { parseConfig } from './config';
import { createApp } from './http/createApp';
import { OcrPool } from './ocr/OcrPool';

/** The part of the client's timeout that is left for the upload and the reply. */
const TRANSFER_ALLOWANCE_MS = 5_000;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const ocrPool = new OcrPool({
    workerFilePath: join(__dirname, 'ocr/worker.js'),
    workerCount: config.OCR_WORKER_COUNT,
    jobTimeoutMs: REQUEST_TIMEOUT_MS - TRANSFER_ALLOWANCE_MS,
  });
  const app = await createApp(config, ocrPool);
  await ocrPool.waitUntilReady();

  closeWithGrace({ delay: REQUEST_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
    await app.close();
    await ocrPool.terminateWorkers();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch(error => {
  console.error(String(error));
  process.exit(1);
});
