import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import ErrorBoundary from './ErrorBoundary';
import RootNavigator from './RootNavigator';
import DialogHost from '../src/components/shell/DialogHost';
import ToastHost from '../src/components/shell/ToastHost';
import { DARK_THEME, LIGHT_THEME } from '../src/constants/theme';
import { ServicesContext } from '../src/context/ServicesContext';

export default function App({ services }) {
  const { appearanceStore, deviceStore, session, splashScreen } = services;
  const appearance = useStore(appearanceStore, (state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  useEffect(() => {
    session.loadSession().then(() => splashScreen.hide());
    return deviceStore.getState().startMonitoring();
  }, [deviceStore, session, splashScreen]);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ErrorBoundary onReset={services.cacheStore.getState().removeAllEntries}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
          <DialogHost />
        </PaperProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
