import { startAppRuntime } from '@core/appRuntime';
import { createRelayClient } from '@shared/relay/createRelayClient';
import { systemClock } from '@shared/time/clock';
import { PhoneRoot } from '../gallery/PhoneRoot';
import { renderPage } from '../renderPage';
import { createBrowserDevice } from './browserDevice';

const { device, controls } = createBrowserDevice();
const runtime = startAppRuntime({
  device,
  relay: createRelayClient(location.origin),
  clock: systemClock,
});

// Reanimated leaves a finished layout animation on its element, and the browser replays it when
// React moves the element.
document.addEventListener('animationend', ({ animationName, target }) => {
  if (animationName.startsWith('REA') && target instanceof HTMLElement)
    target.style.animationName = '';
});

window.phoneControls = controls;
document.documentElement.lang = runtime.i18n.language;
renderPage(<PhoneRoot runtime={runtime} controls={controls} />);
