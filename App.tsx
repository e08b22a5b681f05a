import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/app/CrashBoundary';
import { DialogHost } from './components/app/DialogHost';
import { GlobalMenu } from './components/app/GlobalMenu';
import { ServicesProvider } from './components/app/ServicesProvider';
import { SnackbarHost } from './components/app/SnackbarHost';
import { ProgressDialogHost } from './components/export/ProgressDialogHost';
import { IncomingFileHandler } from './components/files/IncomingFileHandler';
import { navigationRef } from './contexts/navigationRef';
import { i18n } from './locales/i18n';
import type { PlatformAdapters } from './platform/PlatformAdapters';
import { Navigator } from './screens/Navigator';
import type { Services } from './services/startServices';
import { buildNavigationTheme, buildPaperTheme } from './style/libraryThemes';
import { ThemeContext, useSystemTheme } from './style/theme';

interface AppProps {
  platform: PlatformAdapters;
  /** Called once the services have started. */
  onReady?: (services: Services) => void;
}

export function App({ platform, onReady }: AppProps): ReactElement {
  const theme = useSystemTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colours.surface }}>
      <ThemeContext value={theme}>
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="auto" />
            <ServicesProvider platform={platform} onReady={onReady}>
              <CrashBoundary>
                <NavigationContainer ref={navigationRef} theme={navigationTheme}>
                  {/* Sheets and dialogs render in this provider's portal, so it is inside the contexts that they use. */}
                  <PaperProvider theme={paperTheme}>
                    <Navigator />
                    <GlobalMenu />
                    <ProgressDialogHost />
                    <DialogHost />
                    <SnackbarHost />
                    <IncomingFileHandler />
                  </PaperProvider>
                </NavigationContainer>
              </CrashBoundary>
            </ServicesProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
