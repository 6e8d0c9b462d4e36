import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders, type AppProps } from './src/contexts/AppProviders';
import { useNotificationPresses, useReminderSync } from './src/features/reminders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useNavigationTheme } from './src/navigation/useNavigationTheme';

export default function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <Navigation />
    </AppProviders>
  );
}

function Navigation() {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <RootNavigator />
      {isReady && <ReminderEffects />}
    </NavigationContainer>
  );
}

function ReminderEffects() {
  useReminderSync();
  useNotificationPresses();
  return null;
}
