import type { GrayImage } from './image/geometry';
import { reconstructMessage, type RecognizedMessage } from './message/reconstructMessage';
import { createLineReader } from './recognition/createLineReader';
import { recognizeLines } from './recognition/recognizeLines';

async function createJobHandler(): Promise<(image: GrayImage) => Promise<RecognizedMessage>> {
  const [eng, chi_sim] = await Promise.all([createLineReader('eng'), createLineReader('chi_sim')]);
  return async image =>
    reconstructMessage(await recognizeLines({ eng, chi_sim }, image), image.width);
}

// The entry point of a pool thread. Piscina runs no job on it until this promise resolves.
export default createJobHandler();
