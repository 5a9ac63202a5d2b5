import { deviceCredentialsSchema, identifierSchema } from '@doorlight/protocol';
import { Router, type Request } from 'express';
import { authenticateOwner, getBearerToken, getShareId } from '../../middlewares/authentication';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';
import { createUnknownViewerError } from './follows.service';

function getViewerId(request: Request): string {
  const viewerId = identifierSchema.safeParse(request.params.viewerId);
  if (!viewerId.success) throw createUnknownViewerError();
  return viewerId.data;
}

export function createFollowsRouter({ follows, shares }: Services): Router {
  return Router()
    .post('/statuses', async (request, response) => {
      response.json(await follows.getStatuses(parseInput(deviceCredentialsSchema, request.body)));
    })
    .delete('/follows/:shareId', async (request, response) => {
      const channelToken = getBearerToken(request);
      await follows.deleteFollow({ shareId: getShareId(request), channelToken });
      response.status(204).end();
    })
    .get('/shares/:shareId/viewers', async (request, response) => {
      const { share } = await authenticateOwner(shares, request);
      response.json(await follows.listViewers(share.id));
    })
    .post('/shares/:shareId/viewers/:viewerId/approve', async (request, response) => {
      const { share } = await authenticateOwner(shares, request);
      await follows.approveViewer(share.id, getViewerId(request));
      response.status(204).end();
    })
    .delete('/shares/:shareId/viewers/:viewerId', async (request, response) => {
      const { share } = await authenticateOwner(shares, request);
      await follows.removeViewer(share.id, getViewerId(request));
      response.status(204).end();
    });
}
