import { useServices } from '../../../contexts/ServicesContext';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useInterviews } from '../../../hooks/useInterviews';
import type { RootStackScreenProps } from '../../../navigation/types';
import { useExtraction } from '../hooks/useExtraction';
import { useInvitationInput } from '../hooks/useInvitationInput';
import { useInvitationReview } from '../hooks/useInvitationReview';
import { ImportScreenView } from './ImportScreen.view';

export function ImportScreen({ navigation, route }: RootStackScreenProps<'Import'>) {
  const params = route.params ?? {};
  const { linking } = useServices();
  const previousRound = useInterviews().find(({ id }) => id === params.previousRoundId);
  const { reviewInvitation, matchSheet } = useInvitationReview(params);
  const extraction = useExtraction(reviewInvitation);
  const { input, pickFailure, updateInput, pasteText, pickScreenshot } = useInvitationInput(
    extraction.clearFailure,
  );
  useDiscardConfirmation(input.text.trim() !== '');

  return (
    <>
      <ImportScreenView
        input={input}
        previousRoundCompany={previousRound?.company}
        isOnline={extraction.isOnline}
        isExtracting={extraction.isExtracting}
        failure={extraction.failure}
        pickFailure={pickFailure}
        onChangeInput={updateInput}
        onPaste={pasteText}
        onPickScreenshot={pickScreenshot}
        onOpenSettings={() => linking.openAppSettings()}
        onExtract={() => extraction.startExtraction(input)}
        onCancel={extraction.cancelExtraction}
        onEnterManually={() => navigation.navigate('Edit', { ...params, pastedText: input.text })}
        onBack={navigation.goBack}
      />
      {matchSheet}
    </>
  );
}
