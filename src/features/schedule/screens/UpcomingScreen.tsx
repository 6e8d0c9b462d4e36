import { useNavigation } from '@react-navigation/native';
import { ReminderBanner } from '../../reminders';
import { useTabProps } from '../hooks/useTabProps';
import type { UpcomingItem } from '../lists/upcomingItems';
import { UpcomingView } from './UpcomingScreen.view';

export function UpcomingScreen() {
  const navigation = useNavigation();
  const tabProps = useTabProps<UpcomingItem>();

  return (
    <UpcomingView
      {...tabProps}
      reminderBanner={<ReminderBanner />}
      onImportInvitation={() => navigation.navigate('Import')}
      onEnterManually={() => navigation.navigate('Edit')}
    />
  );
}
