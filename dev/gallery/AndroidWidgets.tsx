import { planBitmap } from '@features/glances';
import type { WidgetSize } from '@shared/device/glanceDocument';
import { useState, type ReactElement } from 'react';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { HomeWidget } from '../../src/device/glances/components/HomeWidget';
import { REFRESH_CLICK_ACTION } from '../../src/device/glances/components/RefreshButton';
import type { PlacedWidget } from '../../src/device/glances/widgetProviders';
import { Checkbox } from '../workbench/Checkbox';
import { AndroidView } from './AndroidView';
import type { AndroidViewNode } from './androidViewStyle';
import { useGallery } from './galleryContext';
import { Surface } from './Surface';

function placeWidget(size: WidgetSize, width: number, height: number): PlacedWidget {
  return { widgetId: size, size, width, height };
}

const TYPICAL_WIDGETS = [
  placeWidget('small', 170, 190),
  placeWidget('medium', 356, 190),
  placeWidget('large', 356, 380),
];
const SMALLEST_WIDGETS = [
  placeWidget('small', 130, 110),
  placeWidget('medium', 276, 110),
  placeWidget('large', 276, 250),
];

interface AndroidWidgetProps {
  widget: PlacedWidget;
  hasExactAlarms: boolean;
  fontScale: number;
}

function AndroidWidget({ widget, hasExactAlarms, fontScale }: AndroidWidgetProps): ReactElement {
  const { phone, document, timeMs, scheme, openUrl } = useGallery();
  const plan = planBitmap(document, widget, { nowMs: timeMs, hasExactAlarms });
  const tree = buildWidgetTree(<HomeWidget {...{ document, widget, plan, scheme, fontScale }} />);

  function handleClick({ clickAction, clickActionData }: AndroidViewNode['props']): void {
    if (clickAction === REFRESH_CLICK_ACTION) void phone.sendWidgetEvent({ type: 'refresh' });
    else openUrl(String(clickActionData?.uri));
  }

  function openSetup(): void {
    const { widgetId, size } = widget;
    phone.state.setState({ isLocked: false, widgetInSetup: { widgetId, size } });
    window.scrollTo({ top: 0, behavior: 'smooth' });
  }

  return (
    <Surface name={`Android ${widget.size}`} control={<button onClick={openSetup}>Set up</button>}>
      <div style={{ width: widget.width, height: widget.height }}>
        <AndroidView node={tree as AndroidViewNode} onClick={handleClick} />
      </div>
    </Surface>
  );
}

export function AndroidWidgets(): ReactElement {
  const [hasExactAlarms, setHasExactAlarms] = useState(true);
  const [isSmallest, setIsSmallest] = useState(false);
  const [hasLargeText, setHasLargeText] = useState(false);

  return (
    <div className="panel stack">
      <h3>Android, drawn from the real widget tree</h3>
      <div className="controls">
        <Checkbox label="Exact alarms" isChecked={hasExactAlarms} onChange={setHasExactAlarms} />
        <Checkbox label="Smallest cells" isChecked={isSmallest} onChange={setIsSmallest} />
        <Checkbox label="200% text" isChecked={hasLargeText} onChange={setHasLargeText} />
      </div>
      <div className="wallpaper">
        {(isSmallest ? SMALLEST_WIDGETS : TYPICAL_WIDGETS).map(widget => (
          <AndroidWidget
            key={widget.widgetId}
            widget={widget}
            hasExactAlarms={hasExactAlarms}
            fontScale={hasLargeText ? 2 : 1}
          />
        ))}
      </div>
    </div>
  );
}
