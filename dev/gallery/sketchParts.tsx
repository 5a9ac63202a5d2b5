import { fillTemplate, type GlanceFrame, type GlanceItem } from '@features/glances';
import { ICON_GLYPHS, type IconName } from '@shared/theme/iconGlyphs';
import type { LampStyle } from '@shared/device/glanceDocument';
import type { ColorScheme } from '@shared/theme/tokens';
import { formatClockTime } from '@shared/time/formatTime';
import type { ReactElement, ReactNode } from 'react';
import { useGallery } from './galleryContext';
import { Surface } from './Surface';

interface SketchProps {
  name: string;
  className: string;
  scheme: ColorScheme;
  /** The link that a tap opens on the phone. */
  url?: string;
  children: ReactNode;
}

export function Sketch({ name, className, scheme, url, children }: SketchProps): ReactElement {
  const { document, openUrl } = useGallery();
  const colorVariables = Object.entries(document.palettes[scheme]).map(([token, color]) => [
    `--color-${token}`,
    color,
  ]);
  return (
    <Surface name={name}>
      <div className={`sketch ${className}`} style={Object.fromEntries(colorVariables)}>
        {url && (
          <button className="click-area" aria-label={`Open ${name}`} onClick={() => openUrl(url)} />
        )}
        {children}
      </div>
    </Surface>
  );
}

export function SketchIcon({ name }: { name: IconName }): ReactElement {
  return (
    <span aria-hidden className="sketch-icon">
      {String.fromCodePoint(ICON_GLYPHS[name])}
    </span>
  );
}

export function SketchLamp({ lamp }: { lamp: LampStyle }): ReactElement {
  return (
    <span
      className="sketch-lamp"
      data-variant={lamp.variant}
      style={{ color: `var(--tint, var(--color-${lamp.color}))` }}
    >
      <SketchIcon name={lamp.icon} />
    </span>
  );
}

export function SketchPerson({ item }: { item: GlanceItem }): ReactElement {
  return (
    <div className="sketch-person">
      <SketchLamp lamp={item.lamp} />
      <div>
        <p className="sketch-name">{item.person.name}</p>
        <p
          className="sketch-status"
          style={{ color: `var(--tint, var(--color-${item.lamp.color}))` }}
        >
          {item.label}
        </p>
      </div>
    </div>
  );
}

/** SwiftUI counts the age in the system's words. The sketch approximates them. */
export function SketchAge({ frame: { age } }: { frame: GlanceFrame }): ReactElement | null {
  const { document, timeMs } = useGallery();
  if (!age) return null;

  const seconds = Math.floor((timeMs - age.receivedAtMs) / 1000);
  const duration = seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
  const text = age.isStale
    ? fillTemplate(document.labels.updated, formatClockTime(age.receivedAtMs))
    : fillTemplate(document.labels.age, duration);
  return <p className="sketch-age">{text}</p>;
}
