import { useEffect } from 'react';
import { useAppDependencies } from '../state/appDependencies';

/** Announces `text` to a screen reader when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useAppDependencies().device;
  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [screenReader, text]);
}
