import { createServiceContext } from '@shared/state/createServiceContext';
import type { GlanceService } from '../services/glanceService';

export const [GlanceServiceContext, useGlanceService] =
  createServiceContext<GlanceService>('GlanceServiceContext');
