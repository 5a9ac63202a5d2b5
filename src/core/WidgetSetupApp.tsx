import { GlanceServiceContext, WidgetSetupScreen } from '@features/glances';
import type { WidgetSetupProps } from '@shared/device/glanceHost';
import { ToastOverlay } from '@shared/toast/ToastOverlay';
import type { ReactElement } from 'react';
import type { AppRuntime } from './appRuntime';
import { AppShell } from './AppShell';

interface WidgetSetupAppProps extends WidgetSetupProps {
  runtime: AppRuntime;
}

/** The root of the activity that Android's launcher opens to set up a widget. */
export function WidgetSetupApp({ runtime, ...setupProps }: WidgetSetupAppProps): ReactElement {
  return (
    <AppShell runtime={runtime}>
      <GlanceServiceContext value={runtime.glances}>
        <WidgetSetupScreen {...setupProps} />
      </GlanceServiceContext>
      <ToastOverlay />
    </AppShell>
  );
}
