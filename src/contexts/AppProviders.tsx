import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { createQueryClient } from '../api/queryClient';
import { CrashFallback } from '../components/CrashFallback';
import { ToastHost } from '../components/modals/ToastHost';
import type { AppServices } from '../services/AppServices';
import { DialogProvider } from './DialogContext';
import { LocaleProvider } from './LocaleContext';
import { ModalBackground, ModalLayerProvider } from './ModalLayerContext';
import { ServicesContext } from './ServicesContext';
import { StorageProvider } from './StorageContext';

export interface AppProps {
  services: AppServices;
  /** For hosts that do not report a window frame. Nothing renders until there is one. */
  initialMetrics?: Metrics | null;
}

export function AppProviders({
  services,
  initialMetrics = initialWindowMetrics,
  children,
}: PropsWithChildren<AppProps>) {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <LocaleProvider>
                <StorageProvider>
                  <ErrorBoundary FallbackComponent={CrashFallback}>
                    <OverlayProviders>{children}</OverlayProviders>
                  </ErrorBoundary>
                </StorageProvider>
              </LocaleProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Stacks, from back to front: `children`, sheets, dialogs, toasts. */
function OverlayProviders({ children }: PropsWithChildren) {
  return (
    <ModalLayerProvider>
      <DialogProvider>
        <BottomSheetModalProvider>
          <ModalBackground>{children}</ModalBackground>
        </BottomSheetModalProvider>
      </DialogProvider>
      <ToastHost />
    </ModalLayerProvider>
  );
}
