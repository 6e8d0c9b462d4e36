import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { WrapRow } from '../../../components/ui/WrapRow';
import { getAddress } from '../../../domain/address';
import type { Interview } from '../../../domain/interview';
import { spacing } from '../../../theme/tokens';
import { listJoinActions } from './cardActions';
import type { CardProps } from './cardProps';

/** What the user needs to know in order to attend, when a link does not take them there. */
function listJoinInstructions(interview: Interview, t: TFunction): string[] {
  const { platform, meetingUrl, meetingId, location } = interview;
  const address = getAddress(interview);
  if (address) {
    return [address];
  }
  if (meetingUrl) {
    return [];
  }
  if (meetingId) {
    return (['meetingId', 'passcode'] as const)
      .filter(field => interview[field])
      .map(field => `${t(`common.fields.${field}`)} ${interview[field]}`);
  }
  return platform === 'phone' ? [location || t('schedule.upcoming.phoneHint')] : [];
}

export function NextInterviewFooter({
  interview,
  actions,
}: Pick<CardProps, 'interview' | 'actions'>) {
  const { t } = useTranslation();
  const instructions = listJoinInstructions(interview, t);
  const joinActions = listJoinActions(interview, actions, t);

  return (
    <View style={styles.footer}>
      {instructions.length > 0 && (
        <WrapRow style={styles.instructions}>
          {instructions.map(instruction => (
            <AppText key={instruction} color="onPrimary" numberOfLines={3}>
              {instruction}
            </AppText>
          ))}
        </WrapRow>
      )}
      {joinActions.length > 0 && (
        <ButtonRow>
          {joinActions.map(({ label, icon, onPress }, index) => (
            <Button
              key={label}
              size="medium"
              variant={index === 0 ? 'onPrimary' : 'onPrimaryTint'}
              label={label}
              icon={icon}
              onPress={onPress}
            />
          ))}
        </ButtonRow>
      )}
      {instructions.length === 0 && joinActions.length === 0 && (
        <Button
          size="medium"
          variant="onPrimaryTint"
          icon={Plus}
          label={
            interview.platform === 'onsite'
              ? t('schedule.upcoming.addLocation')
              : t('schedule.upcoming.addMeetingDetails')
          }
          onPress={() => actions.editInterview(interview)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { columnGap: spacing.m, rowGap: 0 },
  footer: { gap: spacing.m, paddingHorizontal: spacing.l, paddingBottom: spacing.l },
});
