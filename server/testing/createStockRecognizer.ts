import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

const LANGUAGES = ['eng', 'chi_sim'];
const DATA_DIRECTORY = join(__dirname, '../../build/tessdata');

/** tesseract.js with its default settings, and local copies of the data that it would download. */
export function createStockRecognizer(): Promise<Worker> {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  for (const language of LANGUAGES) {
    const fileName = `${language}.traineddata.gz`;
    const sourcePath = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
    copyFileSync(sourcePath, join(DATA_DIRECTORY, fileName));
  }
  return createWorker(LANGUAGES, OEM.LSTM_ONLY, { langPath: DATA_DIRECTORY, cacheMethod: 'none' });
}
