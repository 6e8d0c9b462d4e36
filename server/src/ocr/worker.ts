import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import { GlyphIndex, TEMPLATE_FILE_NAME } from './glyphs/GlyphIndex';
import { createLineReader } from './recognition/createLineReader';
import { recognizeLines, type RecognitionTask } from './recognition/recognizeLines';

async function createTaskHandler() {
  const [english, chinese, templateFile] = await Promise.all([
    createLineReader('eng'),
    createLineReader('chi_sim'),
    readFile(join(__dirname, TEMPLATE_FILE_NAME)),
  ]);
  const glyphIndex = new GlyphIndex(deserialize(templateFile));
  return (task: RecognitionTask) => recognizeLines({ english, chinese }, glyphIndex, task);
}

// The entry point of a pool thread. Piscina runs no task on it until this promise resolves.
export default createTaskHandler().catch(error => {
  // Piscina replaces this error with "No handler function exported".
  console.error(`Cannot load the OCR models: ${error}`);
  throw error;
});
