import {useState, type ReactElement} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PromptHost} from './components/prompts/PromptHost';
import {ToastHost} from './components/ToastHost';
import {PromptProvider} from './contexts/PromptContext';
import {ServicesProvider} from './contexts/ServicesContext';
import {ToastProvider} from './contexts/ToastContext';
import {Launch} from './navigation/Launch';
import type {Services} from './services/Services';
import {createStore} from './store/createStore';

export function App({services}: {services: Services}): ReactElement {
  const [{store, persistor}] = useState(() => createStore(services));
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView role="main" style={styles.app}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <Provider store={store}>
            <ToastProvider>
              <PromptProvider>
                <Launch persistor={persistor} />
                <ToastHost />
                <PromptHost />
              </PromptProvider>
            </ToastProvider>
          </Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
