import type { CallStatus } from '@doorlight/protocol';
import type { IconName } from '../theme/iconGlyphs';
import type { ColorScheme, ColorToken, fontFamilies, Palette } from '../theme/tokens';

export type GlanceStatus = CallStatus | 'unknown' | 'unpaired' | 'revoked';
export type WidgetSize = 'small' | 'medium' | 'large';

export interface LampStyle {
  variant: 'lit' | 'off' | 'outline';
  color: ColorToken;
  icon: IconName;
  /** The SF Symbol that corresponds to `icon`. */
  symbol: string;
  /** The SF Symbol for a line of text, where no outline can mark a status as unconfirmed. */
  inlineSymbol: string;
  spokenLabel: string;
}

export interface StatusStyle {
  rank: number;
  label: string;
  litDurationMs: number;
  confirmed: LampStyle;
  unconfirmed: LampStyle;
}

/** The `AtMs` fields are epoch milliseconds on the device's wall clock. */
export interface GlanceSnapshot {
  seq: number;
  /** The relay's clock, which orders snapshots that have the same `seq`. */
  relayTimeMs: number;
  /** A later `seq` is known to exist. */
  isOutdated: boolean;
  receivedAtMs: number;
  unlitAtMs: number;
  /** When the age is replaced by "Updated HH:mm". */
  staleAtMs: number;
}

export interface TokenReference {
  shareId: string;
  /** The key of the channel token in secure storage. It is unique to one pairing. */
  secretKey: string;
  issuedAt: string;
}

export interface GlancePerson {
  followId: string;
  name: string;
  shortName: string;
  /** The position in name order, which orders people of equal rank. */
  nameIndex: number;
  url: string;
  status: GlanceStatus;
  /** Null without a status. */
  snapshot: GlanceSnapshot | null;
  /** Null once the follow has ended. */
  tokenReference: TokenReference | null;
}

/** Translated text around a value that only the surface can supply. */
export interface TextTemplate {
  prefix: string;
  suffix: string;
}

/** The choice made for an Android widget. Apple's systems store their own. */
export interface WidgetConfig {
  widgetId: string;
  size: WidgetSize;
  /** Empty selects the busiest people. */
  followIds: string[];
}

/** Everything that widgets and the watch display. GlanceDocument.swift decodes it. */
export interface GlanceDocument {
  /** Increment on a change that an older watch app would misread. */
  version: 1;
  /** In Home's order. */
  people: GlancePerson[];
  styles: Record<GlanceStatus, StatusStyle>;
  staleAgeMs: number;
  capacities: Record<WidgetSize, number>;
  widgetConfigs: WidgetConfig[];
  labels: {
    appName: string;
    refresh: string;
    addPerson: string;
    choosePerson: string;
    openPhoneApp: string;
    underFreeLitDuration: string;
    underStaleAge: string;
    age: TextTemplate;
    updated: TextTemplate;
  };
  links: { home: string; addPerson: string };
  palettes: Record<ColorScheme, Palette>;
  fonts: typeof fontFamilies;
  fetchSettings: {
    url: string;
    deviceId: string;
    timeoutMs: number;
    minIntervalMs: number;
    reloadIntervalMs: number;
  };
}
