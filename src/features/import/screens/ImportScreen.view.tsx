import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../../contract';
import { ActionRow } from '../../../components/ui/ActionRow';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScreenContent } from '../../../components/ui/ScreenContent';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useTheme } from '../../../theme/useTheme';
import { ExtractionProgress } from '../components/ExtractionProgress';
import { FailureBanners } from '../components/FailureBanners';
import { InvitationTextCard } from '../components/InvitationTextCard';
import { ScreenshotCard } from '../components/ScreenshotCard';
import type { ImportFailure } from '../hooks/useExtraction';
import type { InvitationInput, PickFailure } from '../hooks/useInvitationInput';
import { styles } from './ImportScreen.styles';

interface ImportScreenViewProps {
  input: InvitationInput;
  /** Set when the invitation is for the next round with this company. */
  previousRoundCompany?: string;
  isOnline: boolean;
  isExtracting: boolean;
  failure: ImportFailure | null;
  pickFailure: PickFailure | null;
  onChangeInput(changes: Partial<InvitationInput>): void;
  onPaste(): void;
  onPickScreenshot(): void;
  onOpenSettings(): void;
  onExtract(): void;
  onCancel(): void;
  onEnterManually(): void;
  onBack(): void;
}

export function ImportScreenView(props: ImportScreenViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen>
      <ScreenHeader title={t('importing.title')} onBack={props.onBack} />
      <ScreenContent footer={<ImportFooter {...props} />}>
        {props.isExtracting ? <ExtractionProgress {...props.input} /> : <ImportInputs {...props} />}
        <View style={styles.privacyNote}>
          <ShieldCheck size={16} color={colors.secondaryText} />
          <AppText variant="secondary" color="secondaryText" style={styles.privacyText}>
            {t('importing.privacy')}
          </AppText>
        </View>
      </ScreenContent>
    </Screen>
  );
}

function ImportInputs(props: ImportScreenViewProps) {
  const { input, previousRoundCompany, failure, onChangeInput } = props;
  const { t } = useTranslation();

  return (
    <>
      <FailureBanners
        failure={failure}
        pickFailure={props.pickFailure}
        inputKind={input.screenshot ? 'screenshot' : 'text'}
        onOpenSettings={props.onOpenSettings}
      />
      {previousRoundCompany !== undefined && (
        <SectionLabel>{t('importing.nextRound', { company: previousRoundCompany })}</SectionLabel>
      )}
      {input.screenshot ? (
        <ScreenshotCard
          screenshot={input.screenshot}
          onRemove={() => onChangeInput({ screenshot: null })}
        />
      ) : (
        <InvitationTextCard
          text={input.text}
          onChangeText={text => onChangeInput({ text })}
          onPaste={props.onPaste}
        />
      )}
      <RowGroup>
        <ActionRow
          icon={ImageIcon}
          title={t(input.screenshot ? 'importing.replaceScreenshot' : 'importing.chooseScreenshot')}
          onPress={props.onPickScreenshot}
        />
        {failure === null && (
          <ActionRow
            icon={PencilLine}
            title={t('common.enterManually')}
            onPress={props.onEnterManually}
          />
        )}
      </RowGroup>
    </>
  );
}

function ImportFooter(props: ImportScreenViewProps) {
  const { input, onExtract } = props;
  const { t } = useTranslation();

  if (props.isExtracting) {
    return <Button variant="neutral" label={t('common.cancel')} onPress={props.onCancel} />;
  }
  if (props.failure) {
    return (
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('common.enterManually')}
          onPress={props.onEnterManually}
        />
        <Button icon={RefreshCw} label={t('common.retry')} onPress={onExtract} />
      </ButtonRow>
    );
  }
  if (!props.isOnline) {
    return (
      <Button
        variant="neutral"
        icon={WifiOff}
        label={t('importing.offlineButton')}
        onPress={canExtract(input) ? onExtract : props.onEnterManually}
      />
    );
  }
  return (
    <Button
      icon={ScanText}
      label={t('importing.extract')}
      disabled={!canExtract(input)}
      onPress={onExtract}
    />
  );
}

function canExtract({ text, screenshot }: InvitationInput): boolean {
  return screenshot !== null || (text.trim() !== '' && text.length <= MAX_TEXT_LENGTH);
}
