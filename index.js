import '@native/polyfills';

import {AppRegistry} from 'react-native';

import {createNativeServices} from '@native/createNativeServices';

import {App} from './App';
import {name as appName} from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
