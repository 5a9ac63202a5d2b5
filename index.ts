import './global.css';
import { readBuildSettings } from '@config/env';
import { startAppRuntime } from '@core/appRuntime';
import { DoorlightApp } from '@core/DoorlightApp';
import { WidgetSetupApp } from '@core/WidgetSetupApp';
import { createRelayClient } from '@shared/relay/createRelayClient';
import { systemClock } from '@shared/time/clock';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/device';
import { registerWidgetSetupRoot } from './src/device/glances/registerWidgetSetupRoot';

// Android's headless tasks load this file without mounting a component, so the runtime starts here.
const runtime = startAppRuntime({
  device: createDeviceServices(),
  relay: createRelayClient(readBuildSettings().relayUrl),
  clock: systemClock,
});

AppRegistry.registerComponent(appName, () => () => createElement(DoorlightApp, { runtime }));
registerWidgetSetupRoot(setupProps => createElement(WidgetSetupApp, { ...setupProps, runtime }));
