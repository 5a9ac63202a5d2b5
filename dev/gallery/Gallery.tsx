import { formatClockTime } from '@shared/time/formatTime';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { SystemControls } from '../phone/simulatedSystem';
import { AccessorySketches } from './AccessorySketches';
import { AndroidWidgets } from './AndroidWidgets';
import { GalleryContext } from './galleryContext';
import { HomeScreenSketch } from './HomeScreenSketch';
import { WatchAppSketch } from './WatchAppSketch';
import './gallery.css';

const MAX_OFFSET_MINUTES = 60;

/** Updates every second, and with each publication so that no age is negative. */
function useWallTime(phone: SystemControls): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const intervalId = setInterval(updateTime, 1000);
    const unsubscribe = phone.state.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [phone]);
  return nowMs;
}

interface GalleryProps {
  phone: SystemControls;
  onOpenUrl: (url: string) => void;
}

export function Gallery({ phone, onOpenUrl }: GalleryProps): ReactElement | null {
  const document = useStore(phone.state, state => state.glanceDocument);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [offsetMinutes, setOffsetMinutes] = useState(0);
  const timeMs = useWallTime(phone) + offsetMinutes * millisecondsInMinute;
  if (!document) return null;

  return (
    <GalleryContext value={{ phone, document, timeMs, scheme, openUrl: onOpenUrl }}>
      <section className="stack" aria-label="Widgets and watch">
        <h2>Widgets and watch</h2>
        <div className="panel controls">
          <label className="controls">
            <b>Minutes without a refresh</b>
            <input
              type="range"
              max={MAX_OFFSET_MINUTES}
              value={offsetMinutes}
              onChange={event => setOffsetMinutes(event.target.valueAsNumber)}
            />
          </label>
          <p className="hint">
            +{offsetMinutes} min: the last published document as it looks at{' '}
            {formatClockTime(timeMs)}
          </p>
        </div>
        <AndroidWidgets />
        <div className="panel stack">
          <h3>iPhone and Apple Watch, as sketches</h3>
          <p className="hint">
            These are HTML drawings of the same document. The SwiftUI views cannot run in a browser.
          </p>
          <div className="wallpaper">
            <HomeScreenSketch size="small" />
            <HomeScreenSketch size="medium" />
            <HomeScreenSketch size="large" />
            <AccessorySketches host="lockScreen" />
            <WatchAppSketch />
            <AccessorySketches host="watch" />
          </div>
        </div>
      </section>
    </GalleryContext>
  );
}
