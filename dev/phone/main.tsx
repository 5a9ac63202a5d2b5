import { startAppRuntime } from '@core/appRuntime';
import { DoorlightApp } from '@core/DoorlightApp';
import { createRelayClient } from '@shared/relay/createRelayClient';
import { systemClock } from '@shared/time/clock';
import { renderPage } from '../renderPage';
import { createBrowserDevice } from './browserDevice';

const { device, controls } = createBrowserDevice();
const runtime = startAppRuntime({
  device,
  relay: createRelayClient(location.origin),
  clock: systemClock,
});

window.phoneControls = controls;
document.documentElement.lang = runtime.i18n.language;
renderPage(<DoorlightApp runtime={runtime} />);
