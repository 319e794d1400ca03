import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {Backdrop} from '../components/Backdrop';
import {About} from '../screens/about/About';
import {Baseline} from '../screens/baseline/Baseline';
import {Day} from '../screens/history/Day';
import {AgeGate} from '../screens/onboarding/AgeGate';
import type {StackRoutes} from '../screens/routes';
import {Setup} from '../screens/setup/Setup';
import {EditRecord} from '../screens/today/EditRecord';
import {useAppSelector} from '../store/hooks';
import {selectStage} from '../store/selectors';
import {useColors} from '../theme/useColors';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const onBackdrop = ({children}: PropsWithChildren): ReactElement => (
  <Backdrop>{children}</Backdrop>
);

/**
 * Each stage has its own screens, so Back can never return to the age gate or
 * the first Setup. Metro loads a screen named only in `getComponent` when it
 * first opens, which keeps joi and the chart library out of the launch.
 */
export function RootStack(): ReactElement {
  const stage = useAppSelector(selectStage);
  const background = useColors().backgroundFrom;
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={onBackdrop}>
        {stage === 'ageGate' && (
          <Stack.Screen name="AgeGate" getComponent={() => AgeGate} />
        )}
        {stage === 'setup' && (
          <Stack.Screen name="FirstSetup" getComponent={() => Setup} />
        )}
        {stage === 'inUse' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Setup" getComponent={() => Setup} />
            <Stack.Screen name="EditRecord" getComponent={() => EditRecord} />
            <Stack.Screen name="Day" getComponent={() => Day} />
            <Stack.Screen name="Baseline" getComponent={() => Baseline} />
            <Stack.Screen name="About" getComponent={() => About} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
