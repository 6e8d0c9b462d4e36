import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { view } from './storybook.requires';

// Storybook remembers the selected story in a database apart from the app's.
const StorybookApp = view.getStorybookUI({ storage: createAsyncStorage('storybook') });

AppRegistry.registerComponent(appName, () => StorybookApp);
