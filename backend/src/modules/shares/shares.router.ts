import { reportRequestSchema } from '@doorlight/protocol';
import { Router } from 'express';
import { authenticateOwner } from '../../middlewares/authentication';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';

export function createSharesRouter({ shares, reports }: Services): Router {
  return Router()
    .post('/shares', async (_request, response) => {
      response.status(201).json(await shares.createShare());
    })
    .put('/shares/:shareId/status', async (request, response) => {
      const session = await authenticateOwner(shares, request);
      const report = parseInput(reportRequestSchema, request.body);
      response.json(await reports.submitReport(session, report));
    })
    .delete('/shares/:shareId', async (request, response) => {
      const { share } = await authenticateOwner(shares, request);
      await shares.deleteShare(share.id);
      response.status(204).end();
    });
}
