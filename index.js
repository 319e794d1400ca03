import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {name} from './app.json';
import {App} from './src/App';
import {createDeviceClock} from './src/services/deviceClock';
import {openPhoneDatabase} from './src/storage/openPhoneDatabase';
import {createSqliteRepository} from './src/storage/sqliteRepository';

/** @type {import('./src/services/Services').Services} */
const services = {
  repository: createSqliteRepository(openPhoneDatabase),
  clock: createDeviceClock(),
  // The default export is the store that stays out of iCloud.
  flagStorage: AsyncStorage,
  Gradient: LinearGradient,
};

function Lull() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Lull);
