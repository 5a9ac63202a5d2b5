import { crashReportSchema } from '@doorlight/protocol';
import { Router } from 'express';
import type { RelayContext } from '../../context';
import { parseInput } from '../../utils/parseInput';
import { storeCrashReport } from './crashReports.queries';

export function createCrashReportsRouter({ clock, database }: RelayContext): Router {
  return Router().post('/crash-reports', async (request, response) => {
    await storeCrashReport(database.orm, parseInput(crashReportSchema, request.body), clock.now());
    response.status(204).end();
  });
}
