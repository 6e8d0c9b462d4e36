import { useMemo } from 'react';
import { findConflicts } from '../../../domain/conflicts';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useInterviews } from '../../../hooks/useInterviews';
import { useMeetingActions } from '../../../hooks/useMeetingActions';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import type { RootStackScreenProps } from '../../../navigation/types';
import { useCalendarExport, useHasCalendarEvent } from '../../calendarExport';
import { MissingInterview } from '../components/detail/MissingInterview';
import { useDeleteInterview } from '../hooks/useDeleteInterview';
import { useOutcomeSheet } from '../hooks/useOutcomeSheet';
import { findOtherRounds } from '../rounds';
import { DetailScreenView } from './DetailScreen.view';

export function DetailScreen({ navigation, route }: RootStackScreenProps<'Detail'>) {
  const { interviewId } = route.params;
  const interviews = useInterviews();
  const displayTimeZone = useDisplayTimeZone();
  const nowMs = useCurrentTimeMs();
  const meetingActions = useMeetingActions();
  const deleteInterview = useDeleteInterview();
  const { exportInterview, calendarSheet } = useCalendarExport();
  const { openOutcomeSheet, outcomeSheet } = useOutcomeSheet();
  const interview = interviews.find(({ id }) => id === interviewId);
  const hasCalendarEvent = useHasCalendarEvent(interview);
  const otherRounds = useMemo(
    () => (interview ? findOtherRounds(interview, interviews) : []),
    [interview, interviews],
  );

  if (interview === undefined) {
    return <MissingInterview onBack={navigation.goBack} />;
  }

  return (
    <>
      <DetailScreenView
        interview={interview}
        conflicts={findConflicts(interview, interviews)}
        otherRounds={otherRounds}
        hasCalendarEvent={hasCalendarEvent}
        displayTimeZone={displayTimeZone}
        nowMs={nowMs}
        meetingActions={meetingActions}
        onBack={navigation.goBack}
        onEdit={() => navigation.navigate('Edit', { interviewId })}
        onOpenInterview={id => navigation.push('Detail', { interviewId: id })}
        onAddToCalendar={() => exportInterview(interview)}
        onMarkOutcome={() => openOutcomeSheet(interview)}
        onAddNextRound={() => navigation.navigate('Import', { previousRoundId: interviewId })}
        onDelete={() => deleteInterview(interview, navigation.goBack)}
      />
      {outcomeSheet}
      {calendarSheet}
    </>
  );
}
