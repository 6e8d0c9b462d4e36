import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Interview } from '../../../domain/interview';
import { useMeetingActions, type MeetingActions } from '../../../hooks/useMeetingActions';
import { useDeleteInterview } from '../../interview';

export interface InterviewActions extends MeetingActions {
  openDetail(interview: Interview): void;
  editInterview(interview: Interview): void;
  deleteInterview(interview: Interview): void;
}

/** The result keeps its identity, which the memoized rows rely on. */
export function useInterviewActions(): InterviewActions {
  const navigation = useNavigation();
  const meetingActions = useMeetingActions();
  const deleteInterview = useDeleteInterview();

  return useMemo(
    () => ({
      ...meetingActions,
      openDetail: ({ id }) => navigation.navigate('Detail', { interviewId: id }),
      editInterview: ({ id }) => navigation.navigate('Edit', { interviewId: id }),
      deleteInterview,
    }),
    [navigation, meetingActions, deleteInterview],
  );
}
