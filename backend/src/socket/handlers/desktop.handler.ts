import {
  desktopAuthSchema,
  reportRequestSchema,
  type DesktopToRelayEvents,
  type RelayToDesktopEvents,
} from '@doorlight/protocol';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import type { RelayContext } from '../../context';
import type { OwnerSession } from '../../modules/shares/shares.service';
import { recordRefusal } from '../../monitoring/recordRefusal';
import type { Services } from '../../services';
import { MultiMap } from '../../utils/multiMap';
import { parseInput } from '../../utils/parseInput';
import {
  createHandshakeMiddleware,
  createEventListener,
  type UnvalidatedEvents,
} from '../socket.middleware';

type DesktopEvents = UnvalidatedEvents<DesktopToRelayEvents>;
type DesktopSocket = Socket<DesktopEvents, RelayToDesktopEvents, DefaultEventsMap, OwnerSession>;

export function registerDesktopHandlers(
  namespace: Namespace<DesktopEvents, RelayToDesktopEvents, DefaultEventsMap, OwnerSession>,
  context: RelayContext,
  { follows, reports, shares }: Services,
): void {
  const { feed } = context;
  const socketsByShareId = new MultiMap<string, DesktopSocket>();

  async function sendViewers(socket: DesktopSocket): Promise<void> {
    try {
      socket.emit('viewers', await follows.listViewers(socket.data.share.id));
    } catch (error) {
      recordRefusal(context, error);
      // The desktop gets the list when it reconnects.
      socket.conn.close();
    }
  }

  namespace.use(
    createHandshakeMiddleware<DesktopSocket>(context, async (socket, auth, accept) => {
      const credentials = parseInput(desktopAuthSchema, auth, 'auth');
      socket.data = await shares.authenticateOwner(credentials);
      accept();
    }),
  );

  const handleReport = createEventListener<DesktopSocket>(context, (socket, payload) =>
    reports.submitReport(socket.data, parseInput(reportRequestSchema, payload, 'payload')),
  );

  namespace.on('connection', socket => {
    const shareId = socket.data.share.id;
    socketsByShareId.add(shareId, socket);
    socket.on('report', handleReport);
    socket.on('disconnect', () => socketsByShareId.delete(shareId, socket));
    void sendViewers(socket);
  });

  feed.on('event', event => {
    if (event.type !== 'viewers') return;
    for (const socket of socketsByShareId.get(event.shareId)) void sendViewers(socket);
  });

  // Any list may have changed while the feed was disconnected.
  feed.on('connect', () => {
    for (const socket of socketsByShareId.values()) void sendViewers(socket);
  });
}
