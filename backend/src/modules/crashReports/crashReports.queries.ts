import type { CrashReport } from '@doorlight/protocol';
import { count, desc, lte, sql } from 'drizzle-orm';
import type { Orm } from '../../database/database';
import { crashReports } from '../../database/schema';
import { DAY_MS, formatTimestamp } from '../../utils/time';

/** A stored report is under 4 KB, so the table holds at most 40 MB. */
const MAX_STORED_CRASH_REPORTS = 10_000;

export interface CrashSummary extends CrashReport {
  count: number;
  lastReceivedOn: string;
}

/** Stores the report and deletes the oldest ones beyond MAX_STORED_CRASH_REPORTS. */
export async function storeCrashReport(
  orm: Orm,
  report: CrashReport,
  nowMs: number,
): Promise<void> {
  const inserted = orm.$with('inserted').as(
    orm
      .insert(crashReports)
      .values({ report, receivedDayMs: nowMs - (nowMs % DAY_MS) })
      .returning({ id: crashReports.id }),
  );
  await orm
    .with(inserted)
    .delete(crashReports)
    .where(lte(crashReports.id, sql`(select id from ${inserted}) - ${MAX_STORED_CRASH_REPORTS}`));
}

/** Groups identical reports, the most frequent first. */
export async function summarizeCrashReports(orm: Orm): Promise<CrashSummary[]> {
  const rows = await orm
    .select({
      report: crashReports.report,
      reportCount: count(),
      lastDayMs: sql`max(${crashReports.receivedDayMs})`.mapWith(Number),
    })
    .from(crashReports)
    .groupBy(crashReports.report)
    .orderBy(desc(count()));
  return rows.map(({ report, reportCount, lastDayMs }) => ({
    count: reportCount,
    lastReceivedOn: formatTimestamp(lastDayMs).slice(0, 'YYYY-MM-DD'.length),
    ...report,
  }));
}
