import type { NavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from '@shared/navigation/routes';
import { useEffect, useState } from 'react';
import type { AppRuntime } from '../appRuntime';
import type { LaunchUrlReader } from './launchUrl';
import { resolveRoutes, type Route } from './resolveRoutes';

/** Opens links and notification presses. Returns the initial stack once the launch URL is known. */
export function useUrlRouting(
  runtime: AppRuntime,
  navigator: NavigationContainerRef<RouteParams>,
  consumeLaunchUrl: LaunchUrlReader,
): Route[] | undefined {
  const [initialRoutes, setInitialRoutes] = useState<Route[]>();

  useEffect(() => {
    const { links, notifications } = runtime.dependencies.device;
    let hasOpenedUrl = false;

    function openUrl(url: string | null): void {
      hasOpenedUrl = true;
      const routes = resolveRoutes(runtime, url);
      if (!navigator.isReady()) return setInitialRoutes(routes);

      // Home keeps its key, so it is not mounted again and keeps its scroll position.
      const homeRoute = { name: 'Home', key: navigator.getRootState()?.routes[0]?.key };
      navigator.resetRoot({ routes: [homeRoute, ...routes.slice(1)] });
    }

    void consumeLaunchUrl().then(launchUrl => {
      if (!hasOpenedUrl) openUrl(launchUrl);
    });
    const unsubscribeFromLinks = links.onUrl(openUrl);
    const unsubscribeFromNotifications = notifications.onUrl(openUrl);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromNotifications();
    };
  }, [runtime, navigator, consumeLaunchUrl]);

  return initialRoutes;
}
