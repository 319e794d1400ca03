import {Platform} from 'react-native';

// On import, gifted-charts loads a native gradient package unless the platform
// reports React Native 0.87 or later. Lull's bars use no gradient.
Platform.constants.reactNativeVersion.minor = 87;
