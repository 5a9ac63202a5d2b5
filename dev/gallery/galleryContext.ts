import type { GlanceDocument } from '@shared/device/glanceDocument';
import { createServiceContext } from '@shared/state/createServiceContext';
import type { ColorScheme } from '@shared/theme/tokens';
import type { SystemControls } from '../phone/simulatedSystem';

interface GalleryState {
  phone: SystemControls;
  document: GlanceDocument;
  timeMs: number;
  scheme: ColorScheme;
  openUrl(url: string): void;
}

export const [GalleryContext, useGallery] = createServiceContext<GalleryState>('GalleryContext');
