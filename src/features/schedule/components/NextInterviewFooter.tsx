import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { Interview } from '../../../domain/interview';
import { spacing } from '../../../theme/tokens';
import { getAddress, listJoinActions } from './cardActions';
import type { CardProps } from './cardProps';
import { joinLabels } from './joinLabels';

/** What the user needs to know in order to attend, when a link does not take them there. */
function getJoinInstructions(interview: Interview, t: TFunction): string | null {
  const { platform, meetingUrl, meetingId, passcode, location } = interview;
  const address = getAddress(interview);
  if (address || meetingUrl) {
    return address;
  }
  if (meetingId) {
    return joinLabels(
      `${t('common.fields.meetingId')} ${meetingId}`,
      passcode && `${t('common.fields.passcode')} ${passcode}`,
    );
  }
  return platform === 'phone' ? (location ?? t('schedule.upcoming.phoneHint')) : null;
}

export function NextInterviewFooter({
  interview,
  actions,
}: Pick<CardProps, 'interview' | 'actions'>) {
  const { t } = useTranslation();
  const instructions = getJoinInstructions(interview, t);
  const joinActions = listJoinActions(interview, actions, t);

  return (
    <View style={styles.footer}>
      {instructions !== null && (
        <AppText color="onPrimary" numberOfLines={3}>
          {instructions}
        </AppText>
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
      {instructions === null && joinActions.length === 0 && (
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
  footer: { gap: spacing.m, paddingHorizontal: spacing.l, paddingBottom: spacing.l },
});
