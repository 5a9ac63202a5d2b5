import { startAppRuntime } from '@core/appRuntime';
import { createRelayClient } from '@shared/relay/createRelayClient';
import { systemClock } from '@shared/time/clock';
import { PhoneRoot } from '../gallery/PhoneRoot';
import { renderPage } from '../renderPage';
import { createBrowserDevice } from './browserDevice';
import { installBrowserWorkarounds } from './browserWorkarounds';

const { device, controls } = createBrowserDevice();
const runtime = startAppRuntime({
  device,
  relay: createRelayClient(location.origin),
  clock: systemClock,
});

installBrowserWorkarounds();
window.phoneControls = controls;
document.documentElement.lang = runtime.i18n.language;
renderPage(<PhoneRoot runtime={runtime} controls={controls} />);
