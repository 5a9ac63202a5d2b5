import { ToastOverlay } from '@shared/toast/ToastOverlay';
import { useState, type ReactElement } from 'react';
import type { AppRuntime } from './appRuntime';
import { AppShell } from './AppShell';
import { createLaunchUrlReader } from './navigation/launchUrl';
import { ScreenStack } from './navigation/ScreenStack';

export function DoorlightApp({ runtime }: { runtime: AppRuntime }): ReactElement {
  const [consumeLaunchUrl] = useState(() => createLaunchUrlReader(runtime.dependencies.device));
  return (
    <AppShell runtime={runtime}>
      <ScreenStack runtime={runtime} consumeLaunchUrl={consumeLaunchUrl} />
      <ToastOverlay />
    </AppShell>
  );
}
