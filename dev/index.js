import { registerRootComponent } from 'expo';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { App } from '../App.js';
import { SIGNATURE_KEY } from '../src/lib/systemSearch/indexer.js';
import { createDeviceServices } from '../src/platform/deviceServices.js';
import { createBrowserServices, openUrlInBrowser } from './browserServices.js';
import { createFakeSystemSearch } from './fakeSystemSearch.js';
import { createFakeWidgets } from './fakeWidgets.js';
import { InspectorHost } from './InspectorHost.js';

const isBrowser = Platform.OS === 'web';
const deviceServices = createDeviceServices();

const services = {
  ...deviceServices,
  ...(isBrowser && createBrowserServices(deviceServices)),
  // Expo Go receives links as exp://<host>/--/chord/<id>.
  links: {
    ...deviceServices.links,
    prefixes: [...deviceServices.links.prefixes, Linking.createURL('/')],
  },
  systemSearch: createFakeSystemSearch(),
  widgets: createFakeWidgets(),
};

// The fake index starts empty on every launch, so the stored signature is invalid.
services.storage.removeItem(SIGNATURE_KEY);

services.display.holdSplashScreen();
registerRootComponent(() => (
  <InspectorHost
    services={services}
    onOpenUrl={isBrowser ? openUrlInBrowser : services.systemSearch.emitUrl}
  >
    <App services={services} />
  </InspectorHost>
));
