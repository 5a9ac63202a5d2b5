import { tokenRefreshRequestSchema } from '@doorlight/protocol';
import { Router } from 'express';
import { getBearerToken } from '../../middlewares/authentication';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';

export function createTokensRouter({ tokens }: Services): Router {
  return Router().post('/token/refresh', async (request, response) => {
    const channelToken = getBearerToken(request);
    const body = parseInput(tokenRefreshRequestSchema, request.body);
    response.json(await tokens.refreshToken(channelToken, body));
  });
}
