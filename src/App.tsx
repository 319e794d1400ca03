import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PromptHost} from './components/prompts/PromptHost';
import {TapShield} from './components/TapShield';
import {ToastHost} from './components/ToastHost';
import {LastTapProvider} from './contexts/LastTapContext';
import {PromptProvider} from './contexts/PromptContext';
import {ServicesProvider} from './contexts/ServicesContext';
import {ToastProvider} from './contexts/ToastContext';
import {Launch} from './navigation/Launch';
import type {Services} from './services/Services';
import {createStore} from './store/createStore';
import {ColorsProvider} from './theme/useColors';

export function App({services}: {services: Services}): ReactElement {
  const [{store, persistor}] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView role="main" style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <Provider store={store}>
            <ToastProvider>
              <PromptProvider>
                <LastTapProvider>
                  <ColorsProvider>
                    <Launch persistor={persistor} />
                    <ToastHost />
                    <PromptHost />
                    <TapShield />
                  </ColorsProvider>
                </LastTapProvider>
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
