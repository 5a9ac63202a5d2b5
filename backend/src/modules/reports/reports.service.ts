import type { ReportRequest, ReportResponse } from '@doorlight/protocol';
import type { RelayContext } from '../../context';
import { Batcher } from '../../database/batcher';
import type { Share } from '../../database/schema';
import { RelayError } from '../../utils/relayError';
import type { DeviceService } from '../devices/devices.service';
import { lockShares } from '../shares/shares.queries';
import type { OwnerSession } from '../shares/shares.service';
import { writeShares, type ShareWrite } from './reports.queries';
import { applyReport } from './reports.rules';

interface ReportJob {
  session: OwnerSession;
  report: ReportRequest;
}

interface ReportWrite extends ShareWrite {
  results: { job: ReportJob; seq: number }[];
}

/** Applies the jobs in order and returns one write per share. Jobs without a share are omitted. */
function planWrites(
  jobs: ReportJob[],
  getShare: (job: ReportJob) => Share | undefined,
  nowMs: number,
): ReportWrite[] {
  const writesByShareId = new Map<string, ReportWrite>();
  for (const job of jobs) {
    const share = getShare(job);
    if (!share) continue;
    const write = writesByShareId.get(share.id) ?? {
      expectedVersion: share.version,
      share,
      events: [],
      results: [],
    };
    const outcome = applyReport(write.share, job.report, nowMs);
    write.share = outcome.share;
    write.results.push({ job, seq: outcome.share.seq });
    if (outcome.event) write.events.push(outcome.event);
    writesByShareId.set(share.id, write);
  }
  return [...writesByShareId.values()];
}

/**
 * Commits concurrent reports together. A batch is computed from the sessions' cached shares and
 * written with a version check, which takes one round trip. The check also discards a statement
 * that timed out and reaches PostgreSQL after a later report.
 */
export class ReportService {
  private readonly batcher = new Batcher((jobs: ReportJob[]) => this.commitBatch(jobs));

  constructor(
    private readonly context: RelayContext,
    private readonly devices: DeviceService,
  ) {}

  /** Resolves when the report is durable. Reports apply in the order of the calls. */
  async submitReport(session: OwnerSession, report: ReportRequest): Promise<ReportResponse> {
    const job = { session, report };
    const seq = (await this.batcher.submit(job)).get(job);
    if (seq === undefined) throw new RelayError('unauthorized', 'The share has been deleted.');
    return { seq };
  }

  /** Resolves when every report that was submitted before this call has been acknowledged. */
  waitForPendingReports(): Promise<void> {
    return this.batcher.waitForPendingJobs();
  }

  private async commitBatch(jobs: ReportJob[]): Promise<Map<ReportJob, number>> {
    const { clock, database, metrics } = this.context;
    const writes = planWrites(jobs, job => job.session.share, clock.now());
    const writtenIds = await writeShares(database.orm, writes);
    const seqByJob = new Map<ReportJob, number>();
    for (const write of writes) {
      if (writtenIds.has(write.share.id)) this.completeWrite(write, seqByJob);
    }

    if (writtenIds.size < writes.length) {
      const retriedWrites = await this.commitWithLocks(jobs.filter(job => !seqByJob.has(job)));
      for (const write of retriedWrites) this.completeWrite(write, seqByJob);
    }
    metrics.reportBatchSize.observe(jobs.length);
    return seqByJob;
  }

  /** Reads the shares under row locks, so this second attempt cannot conflict. */
  private commitWithLocks(jobs: ReportJob[]): Promise<ReportWrite[]> {
    const { clock, database } = this.context;
    return database.runTransaction(async transaction => {
      const shareIds = jobs.map(job => job.session.share.id);
      const sharesById = await lockShares(transaction, shareIds);
      const writes = planWrites(jobs, job => sharesById.get(job.session.share.id), clock.now());
      await writeShares(transaction, writes);
      return writes;
    });
  }

  private completeWrite(write: ReportWrite, seqByJob: Map<ReportJob, number>): void {
    for (const { job, seq } of write.results) {
      // In place, because a replacement would outlive the young generation and burden the GC.
      Object.assign(job.session.share, write.share);
      seqByJob.set(job, seq);
    }
    if (write.events.some(event => event.type === 'change')) {
      void this.devices.pushToViewers(write.share.id);
    }
  }
}
