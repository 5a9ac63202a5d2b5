import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { addCleanup } from './cleanup';
import { toDeviceCredentials } from './relayApi';
import { repeatSequentially } from './repeat';
import { openSocket } from './sockets';
import { waitUntil } from './waitUntil';

const SHARE_COUNT = 8;
const PHONE_COUNT = 12;
const FOLLOWS_PER_PHONE = 3;
const RETRY_DELAY_MS = 100;
const STATUSES = ['video', 'audio', 'free', 'offline'];

/** Returns a function that gives seeded integers from 0 up to, but not including, its argument. */
export function createRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 1009 });
  let index = 0;
  return limit => values[index++ % values.length] % limit;
}

/** Desktops that report continuously and phones that reconnect, against a cluster. */
export class Workload {
  readonly desktops = [];
  readonly phones = [];
  /** Descriptions of the broken guarantees that the phones have observed. */
  readonly violations = [];
  private readonly getRandom;
  private reportLoops = [];
  private isReporting = false;
  private isStopped = false;

  constructor(
    private readonly nodes,
    seed,
  ) {
    this.getRandom = createRandom(seed);
  }

  async start() {
    addCleanup(async () => {
      this.isStopped = true;
      for (const client of [...this.desktops, ...this.phones]) client.socket?.close();
      await this.pauseReports();
    });
    await repeatSequentially(SHARE_COUNT, index => this.addDesktop(index));
    await repeatSequentially(PHONE_COUNT, () => this.addPhone());
  }

  async addPhone() {
    const { api } = this.nodes[0];
    const deviceId = randomUUID();
    const firstIndex = this.getRandom(SHARE_COUNT);
    const follows = await repeatSequentially(FOLLOWS_PER_PHONE, async index => {
      const desktop = this.desktops[(firstIndex + index) % SHARE_COUNT];
      const follow = await api.createFollow(desktop.share, deviceId);
      const { viewerId } = (await api.listViewers(desktop.share)).at(-1);
      return { ...follow, viewerId, desktop, seq: 0 };
    });
    const phone = { follows, nodeIndex: this.phones.length, socket: undefined };
    this.phones.push(phone);
    this.connectClient(phone, '/', toDeviceCredentials(follows), () => this.observePhone(phone));
    return phone;
  }

  /** Disconnects a follow, trying each process in turn until one acknowledges it. */
  async revokeFollow(follow) {
    follow.isRevocationSent = true;
    for (let attempt = 1; !this.isStopped; attempt += 1) {
      const { api } = this.nodes[attempt % this.nodes.length];
      const response = await api.removeViewer(follow.desktop.share, follow).catch(() => undefined);
      if (response?.status === 204 || response?.status === 404) return;
      await sleep(RETRY_DELAY_MS);
    }
  }

  /** Resolves when every desktop has had one more report acknowledged. */
  async resumeReports() {
    this.isReporting = true;
    const previousAcks = this.desktops.map(desktop => desktop.lastAck);
    this.reportLoops = this.desktops.map(desktop => this.runReportLoop(desktop));
    await waitUntil(() => this.desktops.every(desktop => !previousAcks.includes(desktop.lastAck)));
  }

  /** Resolves when no report is in flight. */
  async pauseReports() {
    this.isReporting = false;
    await Promise.all(this.reportLoops);
  }

  /** Whether each phone has confirmed each follow at the last acknowledged seq, or is revoked. */
  areViewersCurrent() {
    const isCurrent = follow =>
      follow.isRevocationSent
        ? follow.isRevoked
        : follow.isConfirmed && follow.seq >= follow.desktop.lastAck.seq;
    return this.phones.every(phone => phone.socket.connected && phone.follows.every(isCurrent));
  }

  /** Half of the desktops report over a socket and half over HTTP. */
  private async addDesktop(index) {
    const share = await this.nodes[0].api.createShare();
    const lastAck = { seq: 0, status: 'offline' };
    const desktop = { share, lastAck, statusBySeq: new Map(), nodeIndex: index, socket: undefined };
    this.desktops.push(desktop);
    if (index < SHARE_COUNT / 2) this.connectClient(desktop, '/desktop', share);
  }

  /** Reconnects to the client's own process, so that this process has to recover. */
  private connectClient(client, namespace, auth, onOpen = () => {}) {
    if (this.isStopped) return;
    const { api } = this.nodes[client.nodeIndex % this.nodes.length];
    const { socket } = openSocket(api.url + namespace, auth);
    const reconnect = () => {
      socket.off().close();
      setTimeout(() => this.connectClient(client, namespace, auth, onOpen), RETRY_DELAY_MS);
    };
    client.socket = socket.on('disconnect', reconnect).on('connect_error', reconnect);
    onOpen();
  }

  private observePhone({ socket, follows }) {
    for (const follow of follows) {
      follow.isConfirmed = false;
      follow.seqBeforeHandshake = follow.desktop.lastAck.seq;
    }
    socket.onAny((name, { shareId, seq, status }) => {
      const follow = follows.find(candidate => candidate.shareId === shareId);
      if (name === 'revoked') {
        this.checkGuarantee(follow.isRevocationSent, 'false revocation');
        follow.isRevoked = true;
        return;
      }
      this.checkGuarantee(!follow.isRevoked, `${name} after revoked`);
      this.checkGuarantee(seq >= follow.seq, 'seq fell');
      this.checkGuarantee(seq >= follow.seqBeforeHandshake, 'acknowledged change lost');
      if (name === 'heartbeat') {
        this.checkGuarantee(seq === follow.seq, 'change missed on an open socket');
      } else {
        this.recordStatus(follow.desktop, seq, status);
        Object.assign(follow, { seq, isConfirmed: true });
      }
    });
  }

  private async runReportLoop(desktop) {
    while (this.isReporting) {
      const status = STATUSES[this.getRandom(STATUSES.length)];
      const { seq } = await this.sendReport(desktop, status).catch(() => ({}));
      if (seq !== undefined) {
        this.checkGuarantee(seq >= desktop.lastAck.seq, 'acknowledged seq fell');
        this.recordStatus(desktop, seq, status);
        desktop.lastAck = { seq, status };
      }
      await sleep(this.getRandom(30));
    }
  }

  private async sendReport({ socket, share }, status) {
    if (socket) return socket.connected ? socket.emitWithAck('report', { status }) : {};
    const { api } = this.nodes[this.getRandom(this.nodes.length)];
    return (await api.sendReport(share, status)).body;
  }

  private recordStatus({ statusBySeq }, seq, status) {
    this.checkGuarantee((statusBySeq.get(seq) ?? status) === status, 'one seq with two statuses');
    statusBySeq.set(seq, status);
  }

  private checkGuarantee(isSatisfied, violation) {
    if (!isSatisfied) this.violations.push(violation);
  }
}
