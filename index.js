// uuid needs crypto.getRandomValues, and React Native's own URL class does not validate its input.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

// This also registers the background notification handler, so it must run outside a component:
// Android delivers background events without rendering one.
const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
