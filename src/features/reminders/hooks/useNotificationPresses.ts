import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCancelDialogs } from '../../../contexts/DialogContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useInterviewsQuery } from '../../../hooks/useInterviews';
import { useMeetingActions } from '../../../hooks/useMeetingActions';
import type { NotificationPress } from '../../../services/NotificationScheduler';

/** Opens Detail for a pressed reminder and runs its action. Mount it once navigation is ready. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();
  const cancelDialogs = useCancelDialogs();
  const { notificationScheduler } = useServices();
  const { data: snapshot, isSuccess: isLoaded } = useInterviewsQuery();
  const { openLink, copyMeetingId } = useMeetingActions();

  const handlePress = useEffectEvent(({ interviewId, action }: NotificationPress) => {
    dismissAllSheets();
    cancelDialogs();
    // Detail has its own state for an interview that no longer exists.
    navigation.navigate('Detail', { interviewId });
    const interview = snapshot?.interviews.find(({ id }) => id === interviewId);
    if (action === 'open_link' && interview?.meetingUrl) {
      openLink(interview.meetingUrl);
    } else if (action === 'copy_id' && interview?.meetingId) {
      copyMeetingId(interview.meetingId);
    }
  });

  // The scheduler queues presses until the subscription, which waits for storage.
  useEffect(() => {
    if (isLoaded) {
      return notificationScheduler.subscribeToPresses(press => handlePress(press));
    }
  }, [isLoaded, notificationScheduler]);
}
