import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ImportScreen } from '../features/import';
import { DetailScreen, EditScreen } from '../features/interview';
import { SettingsScreen } from '../features/settings';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Edit" component={EditScreen} />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
