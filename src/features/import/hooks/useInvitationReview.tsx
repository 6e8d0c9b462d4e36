import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../contexts/DialogContext';
import type { Interview } from '../../../domain/interview';
import { useInterviews } from '../../../hooks/useInterviews';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import { replaceFormWithDetail } from '../../../navigation/replaceFormWithDetail';
import type { ExtractedInvitation, NewInterviewParams } from '../../../navigation/types';
import { useMarkOutcome } from '../../interview';
import { MatchSheet } from '../components/MatchSheet';
import { matchInterviews, type InterviewMatch } from '../matchInterviews';

interface Review {
  invitation: ExtractedInvitation;
  matches: InterviewMatch[];
}

/** Leads from an extraction to the form, by way of a sheet when it matches a saved interview. */
export function useInvitationReview(params: NewInterviewParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const interviews = useInterviews();
  const displayTimeZone = useDisplayTimeZone();
  const markOutcome = useMarkOutcome();
  // The review outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [review, setReview] = useState<Review | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addInterview(invitation: ExtractedInvitation) {
    navigation.navigate('Edit', { ...params, invitation });
  }

  function openInterview({ id }: Interview) {
    navigation.dispatch(replaceFormWithDetail(id));
  }

  async function confirmUnmatchedCancellation(): Promise<boolean> {
    const { isConfirmed } = await showDialog({
      title: t('importing.unmatchedCancellation.title'),
      message: t('importing.unmatchedCancellation.message'),
      confirmLabel: t('importing.unmatchedCancellation.confirm'),
      cancelLabel: t('common.close'),
    });
    return isConfirmed;
  }

  async function reviewInvitation(invitation: ExtractedInvitation) {
    const candidates = interviews.filter(({ id }) => id !== params.previousRoundId);
    const matches = matchInterviews(invitation.result, candidates, Date.now());
    const isCancellation = invitation.result.messageType === 'cancellation';
    if (matches.length > 0) {
      setReview({ invitation, matches });
      setIsSheetOpen(true);
    } else if (!isCancellation || (await confirmUnmatchedCancellation())) {
      addInterview(invitation);
    }
  }

  const matchSheet = review && (
    <MatchSheet
      isOpen={isSheetOpen}
      matches={review.matches}
      displayTimeZone={displayTimeZone}
      onAdd={() => addInterview(review.invitation)}
      onUpdate={({ id }) =>
        navigation.navigate('Edit', { interviewId: id, invitation: review.invitation })
      }
      onOpen={openInterview}
      onMarkCancelled={interview =>
        markOutcome(interview, 'cancelled', () => openInterview(interview))
      }
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return { reviewInvitation, matchSheet };
}
