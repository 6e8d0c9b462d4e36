import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { BackHandler, TextInput } from 'react-native';
import './page.css';

// BottomSheetTextInput calls this on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web logs an error for each subscription to the Android back button.
BackHandler.addEventListener = () => ({ remove() {} });

export function renderInBrowser(element: ReactNode): void {
  createRoot(document.getElementById('root')!).render(element);
}
