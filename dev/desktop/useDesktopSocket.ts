import {
  DESKTOP_NAMESPACE,
  HEARTBEAT_INTERVAL_MS,
  type DesktopToRelayEvents,
  type RelayToDesktopEvents,
  type Viewer,
} from '@doorlight/protocol';
import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import type { Desktop } from './desktopStore';

/** socket.io-client does not reconnect by itself after a refusal or a server-side disconnect. */
const RECONNECT_INTERVAL_MS = 2_000;

/** Reports the desktop's status and heartbeats, and returns its viewers. */
export function useDesktopSocket(desktop: Desktop): {
  viewers: Viewer[];
  connectionError?: string;
} {
  const { credentials, activity, isSharing, sendsHeartbeats } = desktop;
  const [viewers, setViewers] = useState<Viewer[]>([]);
  const [connectionError, setConnectionError] = useState<string>();
  const [socket] = useState<Socket<RelayToDesktopEvents, DesktopToRelayEvents>>(() =>
    io(DESKTOP_NAMESPACE, {
      auth: credentials,
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    }),
  );

  useEffect(() => {
    socket.on('viewers', event => setViewers(event.viewers));
    socket.on('connect', () => setConnectionError(undefined));
    socket.on('connect_error', error => setConnectionError(error.message));
    socket.connect();
    const intervalId = setInterval(() => socket.connect(), RECONNECT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      socket.off().disconnect();
    };
  }, [socket]);

  useEffect(() => {
    if (!sendsHeartbeats) return undefined;
    function sendReport(): void {
      if (socket.connected)
        socket.emit('report', { status: isSharing ? activity : 'offline' }, () => {});
    }
    sendReport();
    socket.on('connect', sendReport);
    const intervalId = setInterval(sendReport, HEARTBEAT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      socket.off('connect', sendReport);
    };
  }, [socket, activity, isSharing, sendsHeartbeats]);

  return { viewers, connectionError };
}
