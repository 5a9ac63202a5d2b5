import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { BitmapPlan } from '@features/glances';
import type { GlanceDocument } from '@shared/device/glanceDocument';
import type { ColorScheme } from '@shared/theme/tokens';
import type { PlacedWidget } from '../widgetProviders';
import { GridLayout } from './GridLayout';
import { PromptLayout } from './PromptLayout';
import { SinglePersonLayout } from './SinglePersonLayout';
import { FILL_PARENT, type LayoutProps } from './widgetLayout';

function WidgetContent(props: LayoutProps): ReactElement {
  const [firstItem] = props.plan.frame.items;
  if (!firstItem) return <PromptLayout {...props} />;
  if (props.widget.size === 'small') return <SinglePersonLayout {...props} item={firstItem} />;
  return <GridLayout {...props} />;
}

function formatAccessibilityLabel({ frame, caption }: BitmapPlan): string {
  if (frame.items.length === 0) return frame.prompt;
  return [...frame.items.map(item => item.sentence), caption].filter(Boolean).join('. ');
}

interface HomeWidgetProps {
  document: GlanceDocument;
  widget: PlacedWidget;
  plan: BitmapPlan;
  scheme: ColorScheme;
  fontScale: number;
}

export function HomeWidget(props: HomeWidgetProps): ReactElement {
  const { document, widget, plan, scheme, fontScale } = props;
  const theme = { palette: document.palettes[scheme], fonts: document.fonts, fontScale };
  // The label is not on the root, which the library would announce a second time.
  return (
    <FlexWidget style={FILL_PARENT}>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: plan.frame.url }}
        accessibilityLabel={formatAccessibilityLabel(plan)}
        style={{ ...FILL_PARENT, borderRadius: 24, backgroundColor: theme.palette.canvas }}
      >
        <WidgetContent
          theme={theme}
          widget={widget}
          plan={plan}
          refreshLabel={document.labels.refresh}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
