import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { useLanguage } from './hooks/useLanguage';
import { useAppSelector } from './hooks/useStore';
import { i18n } from './locales/i18n';
import { declareLanguage } from './locales/pageLanguage';
import { RootNavigator } from './navigation/RootNavigator';
import { type AppStore, createAppStore } from './store';
import { useConnectivity } from './sync/useConnectivity';
import { useLiveUpdates } from './sync/useLiveUpdates';
import { useOtherTabs } from './sync/useOtherTabs';

/** Runs once the stored state is back. */
function Shell(): ReactElement {
  const theme = useAppSelector(state => state.preferences.theme);
  const language = useLanguage();
  useConnectivity();
  useLiveUpdates();
  useOtherTabs();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    declareLanguage(language);
  }, [language]);

  return (
    <ThemeProvider preference={theme}>
      <StatusBar barStyle="light-content" />
      <ToastProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
}

export default function App({ store: given }: { store?: AppStore }): ReactElement {
  const [store] = useState(() => given ?? createAppStore());
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <PersistGate persistor={store.persistor}>
            <Shell />
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
