import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {PromptHost} from './components/prompts/PromptHost';
import {TapShield} from './components/TapShield';
import {ToastHost} from './components/ToastHost';
import {LastTapProvider} from './contexts/LastTapContext';
import {PromptProvider} from './contexts/PromptContext';
import {ServicesProvider} from './contexts/ServicesContext';
import {ToastProvider} from './contexts/ToastContext';
import {StoreHost} from './navigation/StoreHost';
import type {Services} from './services/Services';
import {ColorsProvider} from './theme/useColors';

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <ToastProvider>
            <PromptProvider>
              <LastTapProvider>
                <ColorsProvider>
                  <StoreHost />
                  <ToastHost />
                  <PromptHost />
                  <TapShield />
                </ColorsProvider>
              </LastTapProvider>
            </PromptProvider>
          </ToastProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
