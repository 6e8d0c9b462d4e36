import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../components/modals/Sheet';
import { ScreenshotImage } from '../../../../components/ScreenshotImage';
import { AppText } from '../../../../components/ui/AppText';
import { Card } from '../../../../components/ui/Card';
import { Chip } from '../../../../components/ui/Chip';
import { WrapRow } from '../../../../components/ui/WrapRow';
import type { ExtractedInvitation } from '../../../../navigation/types';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { typography } from '../../../../theme/tokens';
import { splitSourceText } from '../../form/splitSourceText';

interface InvitationSheetProps {
  isOpen: boolean;
  invitation: ExtractedInvitation;
  onClose(): void;
}

export function InvitationSheet({ isOpen, invitation, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { result, screenshot } = invitation;
  const [showsScreenshot, setShowsScreenshot] = useState(screenshot !== null);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('edit.invitation.title')}
      subtitle={showsScreenshot ? undefined : t('edit.invitation.subtitle')}
      onClose={onClose}
    >
      {screenshot && (
        <WrapRow>
          <Chip
            role="radio"
            label={t('edit.invitation.screenshot')}
            isSelected={showsScreenshot}
            onPress={() => setShowsScreenshot(true)}
          />
          <Chip
            role="radio"
            label={t('edit.invitation.recognizedText')}
            isSelected={!showsScreenshot}
            onPress={() => setShowsScreenshot(false)}
          />
        </WrapRow>
      )}
      {screenshot && showsScreenshot ? (
        <Card>
          <ScreenshotImage screenshot={screenshot} label={t('edit.invitation.screenshot')} />
        </Card>
      ) : (
        <Card isPadded>
          <AppText selectable>
            {splitSourceText(result).map(({ text, isHighlighted }, index) =>
              isHighlighted ? (
                <AppText key={index} color="primaryText" style={styles.highlight}>
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </Card>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { fontWeight: typography.bodyStrong.fontWeight, backgroundColor: colors.primaryTint },
}));
