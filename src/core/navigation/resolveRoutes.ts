import { createCodeErrorToast, parsePairingCode } from '@features/pairing';
import { APP_URL_PREFIX, formatPersonUrl, SCAN_URL } from '@shared/navigation/appUrls';
import type { RouteParams } from '@shared/navigation/routes';
import type { AppRuntime } from '../appRuntime';

export type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

const HOME_ROUTE: Route = { name: 'Home' };
const PAIRING_URL_PREFIX = `${APP_URL_PREFIX}pair`;

function resolvePairingRoute(
  { toasts, i18n, doorSign }: AppRuntime,
  url: string,
): Route | undefined {
  const code = parsePairingCode(url);
  if (!code.ok) {
    toasts.showToast(createCodeErrorToast(code.error, i18n.getFixedT(null, 'app')));
    return undefined;
  }
  doorSign.setState({ isActive: false });
  return { name: 'NamePerson', params: { payload: code.payload } };
}

function resolveTopRoute(runtime: AppRuntime, url: string | null): Route | undefined {
  if (url?.toLowerCase().startsWith(PAIRING_URL_PREFIX)) {
    const pairingRoute = resolvePairingRoute(runtime, url);
    if (pairingRoute) return pairingRoute;
  }
  // A tap on a notification is not the deliberate gesture that leaves the door sign.
  if (runtime.doorSign.getState().isActive) return { name: 'DoorSign' };
  if (url === SCAN_URL) return { name: 'Scan' };

  const follow = runtime.follows.getFollows().find(({ id }) => url === formatPersonUrl(id));
  if (follow) return { name: 'PersonDetail', params: { followId: follow.id } };

  const claim = url === null ? runtime.pairing.getInterruptedClaim() : undefined;
  if (!claim) return undefined;
  return { name: 'NamePerson', params: { payload: claim.payload, resumedName: claim.displayName } };
}

/** Returns the stack that `url` opens, or the stack of a plain launch if `url` is null. */
export function resolveRoutes(runtime: AppRuntime, url: string | null): Route[] {
  const topRoute = resolveTopRoute(runtime, url);
  return topRoute ? [HOME_ROUTE, topRoute] : [HOME_ROUTE];
}
