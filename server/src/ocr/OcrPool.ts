import { Piscina } from 'piscina';
import { RequestError } from '../RequestError';
import { decodeImage } from './image/decodeImage';
import type { GrayImage } from './image/geometry';
import { reconstructMessage, type RecognizedMessage } from './message/reconstructMessage';
import type { RecognitionTask, RecognizedLine } from './recognition/recognizeLines';

/** One running job and three waiting ones, so that the last one starts well before its deadline. */
const MAX_JOBS_PER_WORKER = 4;

/** Only a lone job is divided, because each of its workers repeats the layout analysis. */
const MAX_WORKERS_PER_JOB = 2;

const BLANK_IMAGE: GrayImage = { pixels: new Uint8Array(1), width: 1, height: 1 };

export interface Recognition extends RecognizedMessage {
  originalWidth: number;
}

interface OcrPoolOptions {
  workerFilePath: string;
  workerCount: number;
  /** Includes the time in the queue. */
  jobTimeoutMs: number;
}

/** Tesseract cannot cancel a job, so the worker of an aborted job is terminated and replaced. */
export class OcrPool {
  private readonly threads: Piscina<RecognitionTask, RecognizedLine[]>;

  /** Piscina's `maxQueue` does not count jobs that have an abort signal. */
  private jobCount = 0;

  constructor(private readonly options: OcrPoolOptions) {
    this.threads = new Piscina({
      filename: options.workerFilePath,
      minThreads: options.workerCount,
      maxThreads: options.workerCount,
      stricterFIFO: true,
    });
  }

  /** Resolves when every worker has loaded its models, and rejects when one cannot. */
  async waitUntilReady(): Promise<void> {
    await this.runTasks(BLANK_IMAGE, this.options.workerCount);
  }

  async recognizeText(jpeg: Buffer, clientSignal: AbortSignal): Promise<Recognition> {
    const { workerCount, jobTimeoutMs } = this.options;
    if (this.jobCount >= workerCount * MAX_JOBS_PER_WORKER) {
      throw new RequestError('server_busy', 'The recognition queue is full');
    }
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), jobTimeoutMs);
    const signal = AbortSignal.any([clientSignal, timeoutController.signal]);
    this.jobCount++;
    try {
      const { image, originalWidth } = await decodeImage(jpeg);
      const taskCount = this.jobCount === 1 ? Math.min(workerCount, MAX_WORKERS_PER_JOB) : 1;
      const lines = await this.runTasks(image, taskCount, signal);
      return { ...reconstructMessage(lines, image.width), originalWidth };
    } catch (error) {
      throw signal.aborted
        ? new RequestError(
            'server_busy',
            `Recognition was cancelled or exceeded ${jobTimeoutMs} ms`,
          )
        : error;
    } finally {
      clearTimeout(timer);
      this.jobCount--;
    }
  }

  terminateWorkers(): Promise<void> {
    return this.threads.destroy();
  }

  private async runTasks(
    image: GrayImage,
    count: number,
    signal?: AbortSignal,
  ): Promise<RecognizedLine[]> {
    const tasks = Array.from({ length: count }, (_, index) =>
      this.threads.run({ image, partition: { index, count } }, { signal }),
    );
    return (await Promise.all(tasks)).flat();
  }
}
