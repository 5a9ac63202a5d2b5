import type { CallStatus, OwnerCredentials } from '@doorlight/protocol';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createShare } from './desktopClient';

export interface Desktop {
  number: number;
  credentials: OwnerCredentials;
  activity: Exclude<CallStatus, 'offline'>;
  isSharing: boolean;
  sendsHeartbeats: boolean;
}

export const useDesktopStore = create(
  persist<{ desktops: Desktop[] }>(() => ({ desktops: [] }), { name: 'doorlight.desktops' }),
);

export async function addDesktop(): Promise<void> {
  const credentials = await createShare(location.origin);
  const { desktops } = useDesktopStore.getState();
  const number = (desktops.at(-1)?.number ?? 0) + 1;
  const desktop: Desktop = {
    number,
    credentials,
    activity: 'free',
    isSharing: true,
    sendsHeartbeats: true,
  };
  useDesktopStore.setState({ desktops: [...desktops, desktop] });
}

export function updateDesktop(number: number, changes: Partial<Desktop>): void {
  useDesktopStore.setState(({ desktops }) => ({
    desktops: desktops.map(desktop =>
      desktop.number === number ? { ...desktop, ...changes } : desktop,
    ),
  }));
}

export function removeDesktop(number: number): void {
  useDesktopStore.setState(({ desktops }) => ({
    desktops: desktops.filter(desktop => desktop.number !== number),
  }));
}
