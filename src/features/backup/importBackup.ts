import { interviewSchema, type Interview } from '../../domain/interview';
import type { InterviewRepository } from '../../storage/InterviewRepository';
import type { Backup } from './backupFile';

export type ImportMode = 'merge' | 'replace';

export interface ImportPlan {
  /** Every interview that the phone has afterwards. */
  interviews: Interview[];
  addedCount: number;
  updatedCount: number;
  removedInterviews: Interview[];
}

export interface ImportPreview {
  backup: Backup;
  plans: Record<ImportMode, ImportPlan>;
}

const INTERVIEW_KEYS = Object.keys(interviewSchema.shape);

function shouldOverwrite(local: Interview, imported: Interview, mode: ImportMode): boolean {
  return mode === 'merge'
    ? imported.updatedAt > local.updatedAt
    : JSON.stringify(imported, INTERVIEW_KEYS) !== JSON.stringify(local, INTERVIEW_KEYS);
}

function planImport(
  localInterviews: readonly Interview[],
  backup: Backup,
  mode: ImportMode,
): ImportPlan {
  const unmatchedById = new Map(localInterviews.map(interview => [interview.id, interview]));
  const interviews: Interview[] = [];
  let addedCount = 0;
  let updatedCount = 0;

  for (const record of backup.interviews) {
    const localInterview = unmatchedById.get(record.id);
    unmatchedById.delete(record.id);
    const importedInterview = {
      ...record,
      notificationIds: localInterview?.notificationIds ?? [],
      calendarEventId: localInterview?.calendarEventId ?? record.calendarEventId,
    };
    if (localInterview === undefined) {
      addedCount += 1;
      interviews.push(importedInterview);
    } else if (shouldOverwrite(localInterview, importedInterview, mode)) {
      updatedCount += 1;
      interviews.push(importedInterview);
    } else {
      interviews.push(localInterview);
    }
  }

  const unmatchedInterviews = [...unmatchedById.values()];
  return {
    interviews: mode === 'merge' ? [...interviews, ...unmatchedInterviews] : interviews,
    addedCount,
    updatedCount,
    removedInterviews: mode === 'merge' ? [] : unmatchedInterviews,
  };
}

/** What each mode would do, for the user to choose between them. */
export function previewImport(
  localInterviews: readonly Interview[],
  backup: Backup,
): ImportPreview {
  return {
    backup,
    plans: {
      merge: planImport(localInterviews, backup, 'merge'),
      replace: planImport(localInterviews, backup, 'replace'),
    },
  };
}

/** Plans against the records as they are inside the write queue, so no concurrent save is lost. */
export function importBackup(
  interviewRepository: InterviewRepository,
  backup: Backup,
  mode: ImportMode,
): Promise<void> {
  return interviewRepository.replaceAllInterviews(
    localInterviews => planImport(localInterviews, backup, mode).interviews,
    mode === 'merge'
      ? { keepsInvalidRecords: true }
      : { keepsInvalidRecords: false, settingsChanges: backup.settings },
  );
}
