import { buildInterview } from '../../../test/buildInterview';
import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import {
  corruptStoredInterview,
  createSeededStorage,
  openRepositories,
  readStoredInterviews,
} from '../../../test/seedStorage';
import { InterviewLimitError } from '../InterviewRepository';

const acmeInterview = buildInterview({ company: 'Acme', startUtc: '2027-05-13T08:00:00.000Z' });
const fernwayInterview = buildInterview({
  company: 'Fernway',
  startUtc: '2027-05-15T08:00:00.000Z',
});

function buildInterviews(count, overrides) {
  return Array.from({ length: count }, () => buildInterview(overrides));
}

describe('loading', () => {
  it('sorts the interviews by start', async () => {
    const { interviewRepository } = await createSeededStorage({
      interviews: [fernwayInterview, acmeInterview],
    });

    const { interviews } = await interviewRepository.loadSnapshot();

    expect(interviews).toEqual([acmeInterview, fernwayInterview]);
  });

  it("loads more records and bytes than fit into one of Android's queries", async () => {
    const { keyValueStore } = await createSeededStorage({
      interviews: buildInterviews(1_200, { notes: '备'.repeat(5_000) }),
    });

    expect(await readStoredInterviews(keyValueStore)).toHaveLength(1_200);
  });

  it('rejects on a read error instead of reporting an empty list', async () => {
    const { keyValueStore, interviewRepository } = await createSeededStorage({});
    keyValueStore.failsReads = true;

    await expect(interviewRepository.loadSnapshot()).rejects.toThrow('Read failed');
  });

  it('removes nothing when the generation pointer is corrupt', async () => {
    const { keyValueStore, interviewRepository } = await createSeededStorage({
      interviews: [acmeInterview],
    });
    keyValueStore.entries.set('currentGeneration', 'garbage');
    const expectedEntries = new Map(keyValueStore.entries);

    await expect(interviewRepository.loadSnapshot()).rejects.toThrow('not a positive integer');
    expect(keyValueStore.entries).toEqual(expectedEntries);
  });

  it('reports an invalid record and loads the others', async () => {
    const { keyValueStore, interviewRepository } = await createSeededStorage({
      interviews: [acmeInterview, fernwayInterview],
    });
    await corruptStoredInterview(keyValueStore, acmeInterview.id);

    expect(await interviewRepository.loadSnapshot()).toMatchObject({
      interviews: [fernwayInterview],
      invalidRecordCount: 1,
    });
  });
});

describe('saving', () => {
  let keyValueStore;
  let interviewRepository;

  beforeEach(async () => {
    ({ keyValueStore, interviewRepository } = await createSeededStorage({
      interviews: [acmeInterview, fernwayInterview],
    }));
    keyValueStore.writtenKeys = [];
  });

  it('writes only the record that changed', async () => {
    await interviewRepository.updateInterview(acmeInterview.id, { round: 'Final' });

    expect(keyValueStore.writtenKeys).toEqual([`generation/2/interview/${acmeInterview.id}`]);
  });

  it('keeps the object identity of the other records', async () => {
    const expectedInterview = await interviewRepository.findInterview(fernwayInterview.id);

    await interviewRepository.createInterview(buildInterview());

    expect(await interviewRepository.findInterview(fernwayInterview.id)).toBe(expectedInterview);
  });

  it('applies both of two concurrent changes to one record', async () => {
    await Promise.all([
      interviewRepository.updateInterview(acmeInterview.id, { round: 'Final' }),
      interviewRepository.updateInterview(acmeInterview.id, { outcome: 'passed' }),
    ]);

    const [storedInterview] = await readStoredInterviews(keyValueStore);
    expect(storedInterview).toMatchObject({ round: 'Final', outcome: 'passed' });
  });

  it('does not store a record that it could not load again', async () => {
    await expect(
      interviewRepository.updateInterview(acmeInterview.id, { company: ' ' }),
    ).rejects.toThrow('company');
    expect(keyValueStore.writtenKeys).toEqual([]);
  });

  it('advances updatedAt even when the clock was set back', async () => {
    jest.setSystemTime(Date.parse('2026-06-01T00:00:00.000Z'));

    const interview = await interviewRepository.updateInterview(acmeInterview.id, { notes: 'CV' });

    expect(interview.updatedAt).toBe('2027-01-01T00:00:00.001Z');
  });

  it('keeps updatedAt when it stores notification ids', async () => {
    await interviewRepository.setNotificationIds(new Map([[acmeInterview.id, ['reminder-1']]]));

    const [storedInterview] = await readStoredInterviews(keyValueStore);
    expect(storedInterview).toEqual({ ...acmeInterview, notificationIds: ['reminder-1'] });
  });

  it('does not re-create a deleted record for its notification ids', async () => {
    await Promise.all([
      interviewRepository.deleteInterview(acmeInterview.id),
      interviewRepository.setNotificationIds(new Map([[acmeInterview.id, ['reminder-1']]])),
    ]);

    expect(await readStoredInterviews(keyValueStore)).toEqual([fernwayInterview]);
  });
});

it('stores the first interview of a fresh installation', async () => {
  const keyValueStore = new FakeKeyValueStore();
  const { interviewRepository } = openRepositories(keyValueStore);

  const interview = await interviewRepository.createInterview(buildInterview());

  expect(await readStoredInterviews(keyValueStore)).toEqual([interview]);
});

it('rejects interview 5,001', async () => {
  const { interviewRepository } = await createSeededStorage({ interviews: buildInterviews(5_000) });

  await expect(interviewRepository.createInterview(buildInterview())).rejects.toBeInstanceOf(
    InterviewLimitError,
  );
});

describe('replacing all interviews', () => {
  function deleteAllInterviews(interviewRepository) {
    return interviewRepository.replaceAllInterviews(() => [], { keepsInvalidRecords: false });
  }

  it('does not adopt the records of an earlier, interrupted attempt', async () => {
    const { keyValueStore, interviewRepository } = await createSeededStorage({});
    const pointerWriteIndex = keyValueStore.writeCount + 1;
    keyValueStore.shouldFailWrite = writeIndex => writeIndex === pointerWriteIndex;
    await expect(
      interviewRepository.replaceAllInterviews(() => [acmeInterview], {
        keepsInvalidRecords: false,
      }),
    ).rejects.toThrow('failed');

    await deleteAllInterviews(interviewRepository);

    expect(await readStoredInterviews(keyValueStore)).toEqual([]);
  });

  it('removes the old records at the next launch after a kill during the cleanup', async () => {
    const { keyValueStore, interviewRepository } = await createSeededStorage({
      interviews: [acmeInterview],
    });
    const cleanupWriteIndex = keyValueStore.writeCount + 2;
    keyValueStore.shouldFailWrite = writeIndex => writeIndex === cleanupWriteIndex;
    await deleteAllInterviews(interviewRepository);

    await readStoredInterviews(keyValueStore);

    expect(await keyValueStore.getAllKeys()).toEqual([
      'currentGeneration',
      'generation/3/settings',
    ]);
  });
});
