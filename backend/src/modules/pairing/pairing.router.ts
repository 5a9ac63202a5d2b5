import { claimRequestSchema, codeRequestSchema } from '@doorlight/protocol';
import { Router } from 'express';
import { authenticateOwner } from '../../middlewares/authentication';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';

export function createPairingRouter({ pairing, shares }: Services): Router {
  return Router()
    .post('/shares/:shareId/codes', async (request, response) => {
      const { share } = await authenticateOwner(shares, request);
      const body = parseInput(codeRequestSchema, request.body);
      response.status(201).json(await pairing.createCode(share.id, body));
    })
    .post('/claim', async (request, response) => {
      const body = parseInput(claimRequestSchema, request.body);
      const abortController = new AbortController();
      response.on('close', () => abortController.abort());
      const result = await pairing.claimCode(body, abortController.signal);
      response.status('channelToken' in result ? 200 : 202).json(result);
    });
}
