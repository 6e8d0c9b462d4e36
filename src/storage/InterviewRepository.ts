import { v4 as createUuid } from 'uuid';
import {
  interviewSchema,
  MAX_INTERVIEW_COUNT,
  type Interview,
  type InterviewChanges,
  type InterviewFields,
} from '../domain/interview';
import type { SettingsChanges } from '../domain/settings';
import {
  getInterviewKey,
  INTERVIEW_KEY_PREFIX,
  parseStoredValue,
  serializeInterview,
} from './entries';
import type { Entry, GenerationStore } from './GenerationStore';
import type { SettingsRepository } from './SettingsRepository';

export interface InterviewSnapshot {
  /** Sorted by start, ascending. A record keeps its object identity until it changes. */
  interviews: readonly Interview[];
  /** Stored records that fail validation. They stay in storage. */
  invalidRecordCount: number;
  /** Increases with each write, except one of `notificationIds` or `calendarEventId` alone. */
  revision: number;
}

export class InterviewLimitError extends Error {
  constructor(interviewCount: number) {
    super(`interviewCount ${interviewCount} exceeds the limit of ${MAX_INTERVIEW_COUNT}`);
    this.name = 'InterviewLimitError';
  }
}

function assertWithinLimit(interviewCount: number): void {
  if (interviewCount > MAX_INTERVIEW_COUNT) {
    throw new InterviewLimitError(interviewCount);
  }
}

/** Normalized instants sort as strings. The tie-breakers keep the order equal on every launch. */
function compareByStart(first: Interview, second: Interview): number {
  if (first.startUtc !== second.startUtc) {
    return first.startUtc < second.startUtc ? -1 : 1;
  }
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

/** Reads storage once, then keeps a snapshot that changes only after a write has succeeded. */
export class InterviewRepository {
  private snapshot: InterviewSnapshot | null = null;
  private invalidEntries: Entry[] = [];

  /** `onChange` receives the new snapshot before the write's promise resolves. */
  constructor(
    private readonly store: GenerationStore,
    private readonly settingsRepository: SettingsRepository,
    private readonly onChange: (snapshot: InterviewSnapshot) => void,
  ) {}

  loadSnapshot(): Promise<InterviewSnapshot> {
    return this.runWithSnapshot(async snapshot => snapshot);
  }

  async findInterview(id: string): Promise<Interview | undefined> {
    return (await this.loadSnapshot()).interviews.find(interview => interview.id === id);
  }

  createInterview(fields: InterviewFields): Promise<Interview> {
    return this.runWithSnapshot(async ({ interviews, revision }) => {
      assertWithinLimit(interviews.length + 1);
      const createdAt = new Date().toISOString();
      const interview = interviewSchema.parse({
        ...fields,
        id: createUuid(),
        outcome: 'pending',
        notificationIds: [],
        calendarEventId: null,
        createdAt,
        updatedAt: createdAt,
      });
      await this.writeInterviews([interview], interviews, revision + 1);
      return interview;
    });
  }

  updateInterview(id: string, changes: InterviewChanges): Promise<Interview> {
    return this.runWithSnapshot(async ({ interviews, revision }) => {
      const currentInterview = interviews.find(interview => interview.id === id);
      if (currentInterview === undefined) {
        throw new Error(`No interview has id "${id}"`);
      }
      // Merge keeps the newer record, so an edit must be newer even when the clock was set back.
      const updatedAtMs = Math.max(Date.now(), Date.parse(currentInterview.updatedAt) + 1);
      const interview = interviewSchema.parse({
        ...currentInterview,
        ...changes,
        updatedAt: new Date(updatedAtMs).toISOString(),
      });
      await this.writeInterviews([interview], interviews, revision + 1);
      return interview;
    });
  }

  deleteInterview(id: string): Promise<void> {
    return this.runWithSnapshot(async ({ interviews, revision }) => {
      await this.store.removeEntry(getInterviewKey(id));
      const remainingInterviews = interviews.filter(interview => interview.id !== id);
      this.onChange(this.setSnapshot(remainingInterviews, revision + 1));
    });
  }

  /** Does nothing when the interview has been deleted. */
  setCalendarEventId(id: string, calendarEventId: string | null): Promise<void> {
    return this.runWithSnapshot(async ({ interviews, revision }) => {
      const changedInterviews = interviews
        .filter(interview => interview.id === id)
        .map(interview => ({ ...interview, calendarEventId }));
      await this.writeInterviews(changedInterviews, interviews, revision);
    });
  }

  /** An interview that `idsByInterviewId` omits has no notifications. */
  setNotificationIds(idsByInterviewId: ReadonlyMap<string, string[]>): Promise<void> {
    return this.runWithSnapshot(async ({ interviews, revision }) => {
      const changedInterviews: Interview[] = [];
      for (const interview of interviews) {
        const notificationIds = idsByInterviewId.get(interview.id) ?? [];
        if (notificationIds.join() !== interview.notificationIds.join()) {
          changedInterviews.push({ ...interview, notificationIds });
        }
      }
      await this.writeInterviews(changedInterviews, interviews, revision);
    });
  }

  /** Atomically replaces all interviews with the result of `getInterviews`. */
  replaceAllInterviews(
    getInterviews: (currentInterviews: readonly Interview[]) => readonly Interview[],
    options: { keepsInvalidRecords: boolean; settingsChanges?: SettingsChanges },
  ): Promise<void> {
    return this.runWithSnapshot(async snapshot => {
      const interviews = getInterviews(snapshot.interviews);
      assertWithinLimit(interviews.length);
      const entries = new Map(interviews.map(serializeInterview));
      const invalidEntries = options.keepsInvalidRecords
        ? this.invalidEntries.filter(([key]) => !entries.has(key))
        : [];
      await this.settingsRepository.writeSettings(options.settingsChanges ?? {}, settingsEntry =>
        this.store.replaceAllEntries([settingsEntry, ...entries, ...invalidEntries]),
      );
      this.invalidEntries = invalidEntries;
      this.onChange(this.setSnapshot(interviews, snapshot.revision + 1));
    });
  }

  private runWithSnapshot<Result>(
    operation: (snapshot: InterviewSnapshot) => Promise<Result>,
  ): Promise<Result> {
    return this.store.runExclusive(async () =>
      operation(this.snapshot ?? (await this.readSnapshot())),
    );
  }

  private async readSnapshot(): Promise<InterviewSnapshot> {
    // Settings load first, so that no interview is shown or scheduled in the wrong display zone.
    await this.settingsRepository.readSettings();
    const interviews: Interview[] = [];
    for (const [key, value] of await this.store.readEntries(INTERVIEW_KEY_PREFIX)) {
      const interview = parseStoredValue(value, interviewSchema);
      if (interview === null) {
        this.invalidEntries.push([key, value]);
      } else {
        interviews.push(interview);
      }
    }
    return this.setSnapshot(interviews, 0);
  }

  private async writeInterviews(
    changedInterviews: readonly Interview[],
    currentInterviews: readonly Interview[],
    revision: number,
  ): Promise<void> {
    if (changedInterviews.length === 0) {
      return;
    }
    await this.store.writeEntries(changedInterviews.map(serializeInterview));
    const changedIds = new Set(changedInterviews.map(interview => interview.id));
    const unchangedInterviews = currentInterviews.filter(({ id }) => !changedIds.has(id));
    this.onChange(this.setSnapshot([...unchangedInterviews, ...changedInterviews], revision));
  }

  private setSnapshot(interviews: readonly Interview[], revision: number): InterviewSnapshot {
    this.snapshot = {
      interviews: [...interviews].sort(compareByStart),
      invalidRecordCount: this.invalidEntries.length,
      revision,
    };
    return this.snapshot;
  }
}
