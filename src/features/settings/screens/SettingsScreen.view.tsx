import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { version } from '../../../../package.json';
import { ReminderOffsetChips } from '../../../components/ReminderOffsetChips';
import { ActionRow } from '../../../components/ui/ActionRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScreenContent } from '../../../components/ui/ScreenContent';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { getTimeZoneCity } from '../../../domain/timeZones';
import { useTheme } from '../../../theme/useTheme';
import { ReminderStatusBadge, type ReminderStatus } from '../../reminders';
import { styles } from './SettingsScreen.styles';

interface SettingsScreenViewProps {
  displayTimeZone: string;
  /** Null until a calendar has been chosen. */
  calendarTitle: string | null;
  defaultReminderOffsetsMin: number[];
  reminderStatus: ReminderStatus;
  /** Null while storage is loading or unreadable. */
  interviewCount: number | null;
  isExporting: boolean;
  isImporting: boolean;
  canDeleteAll: boolean;
  onBack(): void;
  onOpenTimeZones(): void;
  onOpenCalendars(): void;
  onChangeDefaultReminders(offsetsMin: number[]): void;
  onCheckReminders(): void;
  onExportBackup(): void;
  onImportBackup(): void;
  onDeleteAll(): void;
}

export function SettingsScreenView(props: SettingsScreenViewProps) {
  const { t } = useTranslation();
  const { language } = useLocalePreferences();
  const { colors } = useTheme();
  const { interviewCount, isExporting, isImporting } = props;
  const spinner = <ActivityIndicator aria-label={t('settings.working')} color={colors.text} />;

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={props.onBack} />
      <ScreenContent>
        <RowGroup>
          <ActionRow
            icon={Globe}
            title={t('settings.displayTimeZone')}
            value={getTimeZoneCity(props.displayTimeZone, language)}
            onPress={props.onOpenTimeZones}
          />
          <ActionRow
            icon={CalendarDays}
            title={t('settings.calendar')}
            value={props.calendarTitle ?? t('settings.noCalendar')}
            onPress={props.onOpenCalendars}
          />
        </RowGroup>

        <SectionLabel>{t('settings.reminders')}</SectionLabel>
        <RowGroup>
          <View style={styles.defaultReminders}>
            <AppText variant="label" color="secondaryText">
              {t('settings.defaultReminders')}
            </AppText>
            <ReminderOffsetChips
              offsetsMin={props.defaultReminderOffsetsMin}
              onChange={props.onChangeDefaultReminders}
            />
          </View>
          <ActionRow
            icon={Bell}
            title={t('reminders.checkTitle')}
            accessory={<ReminderStatusBadge status={props.reminderStatus} />}
            onPress={props.onCheckReminders}
          />
        </RowGroup>

        <SectionLabel>{t('settings.data')}</SectionLabel>
        <RowGroup>
          <ActionRow
            icon={Upload}
            title={t('settings.exportBackup')}
            value={
              interviewCount === null || isExporting
                ? undefined
                : t('common.interviewCount', { count: interviewCount })
            }
            accessory={isExporting && spinner}
            disabled={isExporting}
            onPress={props.onExportBackup}
          />
          <ActionRow
            icon={Download}
            title={t('settings.importBackup')}
            accessory={isImporting && spinner}
            disabled={isImporting}
            onPress={props.onImportBackup}
          />
          <ActionRow
            icon={Trash}
            tone="danger"
            title={t('settings.deleteAll')}
            disabled={!props.canDeleteAll}
            onPress={props.onDeleteAll}
          />
        </RowGroup>

        <SectionLabel>{t('settings.privacy')}</SectionLabel>
        <Card isPadded style={styles.privacyNote}>
          <IconTile icon={ShieldCheck} />
          <AppText variant="secondary" color="secondaryText" style={styles.privacyText}>
            {t('settings.privacyNote')}
          </AppText>
        </Card>
        <AppText variant="secondary" color="secondaryText" isCentered style={styles.version}>
          {t('common.appName')} {version}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
