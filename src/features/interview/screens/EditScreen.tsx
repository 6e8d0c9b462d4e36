import { useMemo, useState } from 'react';
import { MAX_NOTES_LENGTH, type Interview } from '../../../domain/interview';
import { truncateText } from '../../../domain/text';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useInterviews } from '../../../hooks/useInterviews';
import { useDisplayTimeZone, useSettings } from '../../../hooks/useSettings';
import type { ExtractedInvitation, RootStackScreenProps } from '../../../navigation/types';
import { createEmptyFormValues, getFormValues } from '../form/formValues';
import { useInterviewForm } from '../form/useInterviewForm';
import { useSaveInterview } from '../hooks/useSaveInterview';
import { EditScreenView, type EditSheetName } from './EditScreen.view';

function getSource(invitation?: ExtractedInvitation): Interview['source'] {
  if (invitation === undefined) {
    return 'manual';
  }
  return invitation.screenshot ? 'image' : 'text';
}

export function EditScreen({ navigation, route }: RootStackScreenProps<'Edit'>) {
  const {
    interviewId,
    previousRoundId,
    invitation,
    initialDate,
    pastedText = '',
  } = route.params ?? {};
  const interviews = useInterviews();
  const displayTimeZone = useDisplayTimeZone();
  const { defaultReminderOffsetsMin } = useSettings();
  const nowMs = useCurrentTimeMs();
  const [openSheet, setOpenSheet] = useState<EditSheetName | null>(null);

  const savedInterview = interviews.find(({ id }) => id === interviewId);
  const previousRound = interviews.find(({ id }) => id === previousRoundId);
  const otherInterviews = useMemo(
    () => interviews.filter(({ id }) => id !== interviewId),
    [interviews, interviewId],
  );
  const baseValues = savedInterview
    ? getFormValues(savedInterview)
    : {
        ...createEmptyFormValues(displayTimeZone, defaultReminderOffsetsMin),
        company: previousRound?.company ?? '',
        position: previousRound?.position ?? '',
        notes: truncateText(pastedText, MAX_NOTES_LENGTH),
      };

  const form = useInterviewForm(baseValues, invitation?.result);
  const saveInterview = useSaveInterview(savedInterview, getSource(invitation));
  const submitForm = useExclusiveAction(() => form.submitForm(saveInterview));
  useDiscardConfirmation(form.isDirty);

  return (
    <EditScreenView
      form={form}
      isNew={savedInterview === undefined}
      invitation={invitation}
      initialDate={initialDate}
      areNotesTruncated={pastedText.length > MAX_NOTES_LENGTH}
      otherInterviews={otherInterviews}
      displayTimeZone={displayTimeZone}
      nowMs={nowMs}
      openSheet={openSheet}
      onOpenSheetChange={setOpenSheet}
      onBack={navigation.goBack}
      onSave={submitForm}
    />
  );
}
