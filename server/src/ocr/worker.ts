import type { GrayImage } from './image/geometry';
import { reconstructMessage } from './message/reconstructMessage';
import type { RecognizedMessage } from './OcrPool';
import { createLineReader } from './recognition/createLineReader';
import { isUncertainWord } from './recognition/readLine';
import { recognizeLines } from './recognition/recognizeLines';

async function createJobHandler() {
  const [eng, chi_sim] = await Promise.all([createLineReader('eng'), createLineReader('chi_sim')]);

  return async (image: GrayImage): Promise<RecognizedMessage> => {
    const lines = await recognizeLines({ eng, chi_sim }, image);
    return {
      text: reconstructMessage(lines, image.width),
      uncertainWords: lines.flatMap(line =>
        line.words.filter(isUncertainWord).map(word => word.text),
      ),
    };
  };
}

// The entry point of a pool thread. Piscina sends it no job until this promise resolves.
export default createJobHandler();
