import { identifierSchema } from '@doorlight/protocol';
import type { Request } from 'express';
import type { OwnerSession, ShareService } from '../modules/shares/shares.service';
import { parseInput } from '../utils/parseInput';
import { RelayError } from '../utils/relayError';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) return token;
  throw new RelayError('unauthorized', 'The "Authorization: Bearer <token>" header is missing.');
}

export function getShareId(request: Request): string {
  return parseInput(identifierSchema, request.params.shareId, 'shareId');
}

export function authenticateOwner(shares: ShareService, request: Request): Promise<OwnerSession> {
  const ownerToken = getBearerToken(request);
  return shares.authenticateOwner({ shareId: getShareId(request), ownerToken });
}
