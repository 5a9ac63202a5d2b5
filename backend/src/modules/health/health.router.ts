import type { HealthResponse } from '@doorlight/protocol';
import { Router } from 'express';
import type { RelayContext } from '../../context';
import { createRateLimiter } from '../../middlewares/rateLimit';
import { formatTimestamp } from '../../utils/time';

export function createHealthRouter(context: RelayContext): Router {
  // A counter of its own, so that other requests from its address cannot fail a health check.
  const rateLimiter = createRateLimiter(context, 'requests');
  return Router().get('/health', rateLimiter, async (_request, response) => {
    await context.database.orm.execute('select 1');
    response.json({ now: formatTimestamp(context.clock.now()) } satisfies HealthResponse);
  });
}
