import { registerRootComponent } from 'expo';

import App from './App';
import { deviceServices } from './src/services';
import { appIconService } from './src/services/appIconService';
import { registerWidgets } from './src/widgets';

const services = { ...deviceServices, appIcon: appIconService };

function Root() {
  return <App services={services} />;
}

services.splash.preventAutoHide();
registerWidgets(services);
registerRootComponent(Root);
