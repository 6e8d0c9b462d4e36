import fc from 'fast-check';
import { importBackup } from '../../src/features/backup/importBackup';
import { buildInterview } from '../buildInterview';
import { createSeededStorage, openRepositories } from '../seedStorage';
import { PROPERTY_SEED, storageArbitrary } from './arbitraries';

/** `seed` is what the phone holds, and `input` supplies the values to write. */
const OPERATIONS = {
  create: ({ interviewRepository }, _seed, input) =>
    interviewRepository.createInterview(input.interviews[0]),
  update: ({ interviewRepository }, seed, input) =>
    interviewRepository.updateInterview(seed.interviews[0].id, {
      notes: input.interviews[0].notes,
    }),
  delete: ({ interviewRepository }, seed) =>
    interviewRepository.deleteInterview(seed.interviews[0].id),
  'settings change': ({ settingsRepository }, _seed, input) =>
    settingsRepository.updateSettings(input.settings),
  merge: ({ interviewRepository }, _seed, input) =>
    importBackup(interviewRepository, input, 'merge'),
  replace: ({ interviewRepository }, _seed, input) =>
    importBackup(interviewRepository, input, 'replace'),
};

/** A failure rejects one write. After a kill, no later write happens either. */
const FAULTS = [
  (writeIndex, faultIndex) => writeIndex === faultIndex,
  (writeIndex, faultIndex) => writeIndex >= faultIndex,
];

/** Omits the ids, because each run of `create` generates another one. */
async function loadState({ interviewRepository, settingsRepository }) {
  const { interviews, invalidRecordCount } = await interviewRepository.loadSnapshot();
  return {
    interviews: interviews.map(interview => ({ ...interview, id: undefined })),
    invalidRecordCount,
    settings: await settingsRepository.loadSettings(),
  };
}

async function runOperation(operationName, seed, input, shouldFailWrite) {
  const storage = await createSeededStorage(seed);
  const { keyValueStore } = storage;
  Object.assign(keyValueStore, { writeCount: 0, shouldFailWrite });

  const [{ status }] = await Promise.allSettled([OPERATIONS[operationName](storage, seed, input)]);

  const { writeCount } = keyValueStore;
  keyValueStore.shouldFailWrite = () => false;
  return {
    status,
    writeCount,
    stateInMemory: await loadState(storage),
    stateAfterRelaunch: await loadState(openRepositories(keyValueStore)),
  };
}

async function expectAtomicAtEachWrite(operationName, seed, input) {
  const oldState = await loadState(await createSeededStorage(seed));
  const faultlessRun = await runOperation(operationName, seed, input, () => false);
  expect(faultlessRun.status).toBe('fulfilled');

  for (let faultIndex = 0; faultIndex < faultlessRun.writeCount; faultIndex++) {
    for (const isFaulty of FAULTS) {
      const run = await runOperation(operationName, seed, input, writeIndex =>
        isFaulty(writeIndex, faultIndex),
      );
      const expectedState = run.status === 'fulfilled' ? faultlessRun.stateAfterRelaunch : oldState;
      expect(run.stateAfterRelaunch).toEqual(expectedState);
      expect(run.stateInMemory).toEqual(expectedState);
    }
  }
}

it.each(Object.keys(OPERATIONS))(
  'leaves the old data or the new, whole, after a fault at any write of a %s',
  async operationName => {
    await fc.assert(
      fc.asyncProperty(storageArbitrary, storageArbitrary, (seed, input) =>
        expectAtomicAtEachWrite(operationName, seed, input),
      ),
      { seed: PROPERTY_SEED, numRuns: 30 },
    );
  },
);

it.each(['merge', 'replace'])('keeps a %s atomic across several batches', async operationName => {
  const buildInterviews = company => Array.from({ length: 501 }, () => buildInterview({ company }));

  await expectAtomicAtEachWrite(
    operationName,
    { interviews: buildInterviews('Local') },
    { interviews: buildInterviews('Imported'), settings: { displayTimeZone: 'Asia/Tokyo' } },
  );
});
