import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { registerWidgets } from '../src/widgets';

// Each module imports libraries that the other platform cannot load.
const { createDevServices } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

const services = createDevServices();

// Lets the JavaScript console and the end-to-end tests operate the fakes.
globalThis.devServices = services;

function DevRoot() {
  return <App services={services} />;
}

services.splash.preventAutoHide();
registerWidgets(services);
registerRootComponent(DevRoot);
