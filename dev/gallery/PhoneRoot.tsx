import type { AppRuntime } from '@core/appRuntime';
import { DoorlightApp } from '@core/DoorlightApp';
import { WidgetSetupApp } from '@core/WidgetSetupApp';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SystemControls } from '../phone/simulatedSystem';

interface PhoneRootProps {
  runtime: AppRuntime;
  controls: SystemControls;
}

/** Shows the app, or the widget set-up screen while the gallery has it open. */
export function PhoneRoot({ runtime, controls }: PhoneRootProps): ReactElement {
  const widget = useStore(controls.state, state => state.widgetInSetup);
  if (!widget) return <DoorlightApp runtime={runtime} />;
  return (
    <WidgetSetupApp
      key={widget.widgetId}
      {...widget}
      runtime={runtime}
      onClose={() => controls.state.setState({ widgetInSetup: null })}
    />
  );
}
