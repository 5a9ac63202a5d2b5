/** A desktop repeats its current status at this interval. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Three missed heartbeats: after this long without a report, a share is offline. */
export const HEARTBEAT_TIMEOUT_MS = 90_000;

/** The interval and timeout sum to less than 20 s, the deadline for detecting a dead socket. */
export const SOCKET_PING_INTERVAL_MS = 12_000;
export const SOCKET_PING_TIMEOUT_MS = 6_000;

/** A device may repeat its claim for this long, so a lost response does not lose the follow. */
export const CLAIM_REPEAT_WINDOW_MS = 5 * 60_000;

/** The relay holds a repeated claim for less than the phone's 10 s request timeout. */
export const CLAIM_LONG_POLL_MS = 8_000;

/** Superseded tokens stay valid this long, for requests that are already in flight. */
export const TOKEN_GRACE_PERIOD_MS = 5 * 60_000;

/** Bounds the size of a handshake and of a `POST /statuses` request. */
export const MAX_FOLLOWS_PER_DEVICE = 20;

/** Bounds the fan-out of one report. */
export const MAX_VIEWERS_PER_SHARE = 200;

/** A pairing code is visible on a screen, so it is short-lived. */
export const DEFAULT_CODE_TTL_SECONDS = 300;
export const MAX_CODE_TTL_SECONDS = 3600;

/** Several times the largest valid request, which lists MAX_FOLLOWS_PER_DEVICE tokens. */
export const MAX_BODY_BYTES = 16 * 1024;

/** A crash report is larger than other requests because it carries stack frames. */
export const MAX_CRASH_REPORT_BYTES = 64 * 1024;
export const MAX_CRASH_FRAME_COUNT = 50;
