import { deviceRequestSchema } from '@doorlight/protocol';
import { Router } from 'express';
import { getBearerToken } from '../../middlewares/authentication';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';

export function createDevicesRouter({ devices }: Services): Router {
  return Router().put('/device', async (request, response) => {
    const channelToken = getBearerToken(request);
    await devices.registerDevice(channelToken, parseInput(deviceRequestSchema, request.body));
    response.status(204).end();
  });
}
