import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/common/sheet-host';
import { ToastHost } from '@/components/common/toast-host';
import { IncomingLinkHandler } from '@/components/modules/invitations/incoming-link-handler';
import { fontSources } from '@/config/fonts';
import { useLanguage, usePreferences } from '@/hooks/use-preferences';
import { useSessionStatus } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { createI18n } from '@/locales/create-i18n';
import { ServicesProvider } from '@/providers/services-provider';
import { ThemeProvider } from '@/providers/theme-provider';
import type { AppServices } from '@/services/app-services';

import { RootNavigator } from './root-navigator';

/** `children` render above the screens, inside every provider. */
export function AppRoot({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferenceProviders>
              <AppContent>{children}</AppContent>
            </PreferenceProviders>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

function PreferenceProviders({ children }: PropsWithChildren) {
  const { appearance } = usePreferences();
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

function AppContent({ children }: PropsWithChildren) {
  const { colors, colorScheme } = useTheme();
  const sessionStatus = useSessionStatus();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isDark = colorScheme === 'dark';
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...colors, notification: colors.danger } }),
    [colors, isDark],
  );

  if (sessionStatus === 'restoring' || !(areFontsLoaded || fontError)) return null;
  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SheetHost>
        <RootNavigator />
        <IncomingLinkHandler />
        {children}
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
