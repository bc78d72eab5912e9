// The entry of debug and staging builds.
import '@native/polyfills';

import {AppRegistry} from 'react-native';

import {createNativeServices} from '@native/createNativeServices';
import {getAppContainer} from '@store/createAppContainer';

import {App} from '../App';
import {name as appName} from '../app.json';
import {createFakeBilling} from '../test/support/fakeBilling';
import {createSimulatedDrive} from './phone/simulatedDrive';
import {SimulatedDriveSwitch} from './phone/SimulatedDriveSwitch';
import {createFakeHotelSource} from './standIns/fakeHotelSource';

const nativeServices = createNativeServices();
const simulatedDrive = createSimulatedDrive(nativeServices.location, () =>
  getAppContainer(services).navigationStore.getState().getGuidedRoute(),
);
const services = {
  ...nativeServices,
  billing: createFakeBilling(),
  hotelSource: createFakeHotelSource(),
  location: simulatedDrive.location,
};

function Root() {
  return (
    <>
      <App services={services} />
      <SimulatedDriveSwitch store={simulatedDrive.store} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
