import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from './App.js';
import { createDeviceServices } from './src/platform/deviceServices.js';
import { createLauncherShortcuts } from './src/platform/launcherShortcuts.js';
import { createSpotlightSearch } from './src/platform/spotlight.js';

const deviceServices = createDeviceServices();

// Each widget library needs native code that only its own platform links, hence `require`.
const platformServices =
  Platform.OS === 'ios'
    ? {
        systemSearch: createSpotlightSearch(),
        widgets: require('./src/platform/widgets/iosWidgets.js').createIosWidgets(),
      }
    : {
        systemSearch: createLauncherShortcuts(),
        widgets: require('./src/platform/widgets/androidWidgets.js').createAndroidWidgets(
          deviceServices.storage,
        ),
      };

const services = { ...deviceServices, ...platformServices };

services.display.holdSplashScreen();
registerRootComponent(() => <App services={services} />);
