import { createServiceContext } from '@shared/state/createServiceContext';
import type { PairingService } from '../services/pairingService';

export const [PairingServiceContext, usePairingService] =
  createServiceContext<PairingService>('PairingServiceContext');
