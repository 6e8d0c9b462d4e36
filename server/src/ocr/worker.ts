import { createLineReader } from './recognition/createLineReader';
import { recognizeLines, type RecognitionTask } from './recognition/recognizeLines';

async function createTaskHandler() {
  const [eng, chi_sim, chi_tra] = await Promise.all([
    createLineReader('eng'),
    createLineReader('chi_sim'),
    createLineReader('chi_tra'),
  ]);
  return (task: RecognitionTask) => recognizeLines({ eng, chi_sim, chi_tra }, task);
}

// The entry point of a pool thread. Piscina runs no task on it until this promise resolves.
export default createTaskHandler().catch(error => {
  // Piscina replaces this error with "No handler function exported".
  console.error(`Cannot load the OCR models: ${error}`);
  throw error;
});
