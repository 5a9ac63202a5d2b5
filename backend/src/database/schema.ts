import type { CallStatus, CrashReport, ErrorCode, Viewer } from '@doorlight/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';

// Columns that end in `Ms` hold epoch milliseconds from the relay's clock.
const AS_NUMBER = { mode: 'number' } as const;

/** Only the primary key is indexed, so that a report is a heap-only update. */
export const shares = pgTable('shares', {
  id: text().primaryKey(),
  ownerTokenHash: text().notNull(),
  /** Rises with every write, for optimistic concurrency control. */
  version: bigint(AS_NUMBER).notNull(),
  status: text().$type<CallStatus>().notNull(),
  seq: bigint(AS_NUMBER).notNull(),
  sinceMs: bigint(AS_NUMBER).notNull(),
  lastSeenMs: bigint(AS_NUMBER),
  lastOrder: doublePrecision(),
  lastOrderAtMs: bigint(AS_NUMBER),
  /** The creation or the last report, including one that viewers are not told about. */
  activeAtMs: bigint(AS_NUMBER).notNull(),
});
export type Share = typeof shares.$inferSelect;

export const devices = pgTable('devices', {
  id: text().primaryKey(),
  pushToken: text(),
});

export const follows = pgTable(
  'follows',
  {
    /** The protocol's `viewerId`. */
    id: text().primaryKey(),
    shareId: text()
      .notNull()
      .references(() => shares.id),
    deviceId: text()
      .notNull()
      .references(() => devices.id),
    state: text().$type<Viewer['state']>().notNull(),
    checkDigits: text().notNull(),
    isTokenCollected: boolean().notNull().default(false),
    createdAtMs: bigint(AS_NUMBER).notNull(),
  },
  table => [
    unique('follows_share_device_key').on(table.shareId, table.deviceId),
    index('follows_device_index').on(table.deviceId),
    index('follows_uncollected_index')
      .on(table.createdAtMs)
      .where(sql`not is_token_collected`),
  ],
);
export type Follow = typeof follows.$inferSelect;

export const channelTokens = pgTable(
  'channel_tokens',
  {
    hash: text().primaryKey(),
    followId: text()
      .notNull()
      .references(() => follows.id, { onDelete: 'cascade' }),
    /** True for a token from a refresh, until its first use. */
    supersedesOnUse: boolean().notNull(),
    /** Null until another token supersedes this one. */
    expiresAtMs: bigint(AS_NUMBER),
  },
  table => [index('channel_tokens_follow_index').on(table.followId)],
);

export type ClaimRefusal = Extract<ErrorCode, 'declined' | 'used' | 'expired'>;

export const pairingCodes = pgTable(
  'pairing_codes',
  {
    claimHash: text().primaryKey(),
    shareId: text()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    isPreApproved: boolean().notNull(),
    expiresAtMs: bigint(AS_NUMBER).notNull(),
    /** The follow that the first claim created. Not a foreign key, as it outlives the follow. */
    followId: text(),
    deviceId: text(),
    /** The response to a repeated claim after the follow has ended. */
    refusal: text().$type<ClaimRefusal>(),
  },
  table => [index('pairing_codes_share_index').on(table.shareId)],
);
export type PairingCode = typeof pairingCodes.$inferSelect;

export const crashReports = pgTable('crash_reports', {
  id: bigint(AS_NUMBER).primaryKey().generatedAlwaysAsIdentity(),
  report: jsonb().$type<CrashReport>().notNull(),
  /** Midnight UTC, because an exact time could link a report to a device's connection. */
  receivedDayMs: bigint(AS_NUMBER).notNull(),
});

/** One row that identifies the storage that the relay last used. See restoreRecovery.ts. */
export const storageFingerprints = pgTable('storage_fingerprints', {
  fingerprint: text().primaryKey(),
});
