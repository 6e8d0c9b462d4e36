import { dirname } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { addMargin } from '../image/addMargin';
import { WHITE } from '../image/cropText';
import type { GrayImage } from '../image/geometry';
import type { Reading } from './reading';

/** chi_sim's `4.0.0` knows 5,074 characters; its `4.0.0_best_int` lacks many used in names. */
const DATA_FILE_BY_LANGUAGE = {
  eng: require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
  chi_sim: require.resolve('@tesseract.js-data/chi_sim/4.0.0/chi_sim.traineddata.gz'),
};

const MARGIN_PX = 8;

/** Ten bars. Reading them compiles the WebAssembly before a request has to wait for that. */
const WARM_UP_IMAGE: GrayImage = {
  width: 120,
  height: 24,
  pixels: Uint8Array.from({ length: 120 * 24 }, (_, index) => (index % 12 < 4 ? 0 : WHITE)),
};

type Language = keyof typeof DATA_FILE_BY_LANGUAGE;

export type LineReader = (lineImage: GrayImage) => Promise<Reading>;

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}

function startTesseract(language: Language): Promise<Worker> {
  return new Promise((resolve, reject) => {
    createWorker(language, OEM.LSTM_ONLY, {
      langPath: dirname(DATA_FILE_BY_LANGUAGE[language]),
      cacheMethod: 'none',
      // Without a handler, a failed job is an uncaught exception and a failed start never settles.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

export async function createLineReader(language: Language): Promise<LineReader> {
  const tesseract = await startTesseract(language);
  await tesseract.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    // Tesseract would print its diagnostics between the log records. The path is virtual.
    debug_file: '/dev/null',
    // Otherwise a space follows every Chinese character.
    preserve_interword_spaces: '1',
  });

  async function readImage(lineImage: GrayImage): Promise<Reading> {
    const { data } = await tesseract.recognize(
      encodePgm(addMargin(lineImage, MARGIN_PX)),
      {},
      { blocks: true },
    );
    const words = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(line => line.words)
      .map(({ text, confidence, bbox }) => ({ text, confidence, right: bbox.x1 - MARGIN_PX }));
    return { text: data.text.replace(/\s+/g, ' ').trim(), words };
  }

  await readImage(WARM_UP_IMAGE);
  return readImage;
}
