import type { RequestHandler } from 'express';
import type { Metrics } from '../monitoring/metrics';

export function createRequestTimer(metrics: Metrics): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on('finish', () => {
      // The label is the route's pattern, because the URL contains ids.
      const route = request.route ? `${request.method} ${request.route.path}` : 'unrouted';
      stopTimer({ route, status: response.statusCode });
    });
    next();
  };
}
