export const INSETS = {top: 59, bottom: 34, left: 0, right: 0};
const FRAME = {x: 0, y: 0, width: 390, height: 844};

/**
 * Stands for what the app needs of the system besides SQLite, under the real
 * JavaScript of AppState, BackHandler, Modal and the safe areas.
 */
export function installSystem({flags}) {
  jest.dontMock('react-native/Libraries/AppState/AppState');
  jest.dontMock('react-native/Libraries/Modal/Modal');
  jest.doMock('@react-native-async-storage/async-storage', () => flags);

  const leaveApp = jest.fn();
  Object.assign(require('react-native').NativeModules, {
    AppState: {
      getConstants: () => ({initialAppState: 'active'}),
      getCurrentAppState() {},
      addListener() {},
      removeListeners() {},
    },
    DeviceEventManager: {invokeDefaultBackPressHandler: leaveApp},
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {insets: INSETS, frame: FRAME},
      }),
    },
  });
  require('react-native-gesture-handler/jestSetup');
  return {leaveApp};
}
