/* eslint-env es2020 */
const { BroadcastChannel, threadId } = require('node:worker_threads');

const HANGING_IMAGE_HEIGHT = 2;
const CRASHING_IMAGE_HEIGHT = 3;

/** Recognizes every image as the ID of its thread, except that two heights select a failure. */
module.exports = function recognizeImage({ image: { height }, partition }) {
  if (height === HANGING_IMAGE_HEIGHT) {
    new BroadcastChannel('hang').postMessage(threadId);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  if (height === CRASHING_IMAGE_HEIGHT) {
    process.exit(1);
  }
  const text = `Thread ${threadId}`;
  const top = partition.index * 100;
  return [
    {
      text,
      words: [{ text, confidence: 95, right: 90 }],
      left: 0,
      top,
      right: 90,
      bottom: top + 20,
      textLevel: 0,
    },
  ];
};
