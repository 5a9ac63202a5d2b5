import { createServiceContext } from '@shared/state/createServiceContext';
import type { AlertService } from '../services/alertService';

export const [AlertServiceContext, useAlertService] =
  createServiceContext<AlertService>('AlertServiceContext');
