import type {
  ChannelTokenResponse,
  ClaimPendingResponse,
  ClaimRequest,
  CrashReport,
  DeviceCredentials,
  DeviceRequest,
  ErrorCode,
  FollowCredentials,
  HealthResponse,
  Heartbeat,
  Status,
  StatusesResponse,
  TokenRefreshRequest,
} from '@doorlight/protocol';

/** `unreachable` covers a network error, a timeout and any response that is not the relay's. */
export type RelayErrorCode = ErrorCode | 'unreachable';

export type RelayResult<Value> = { ok: true; value: Value } | { ok: false; code: RelayErrorCode };

/** No method rejects: every failure resolves to a RelayResult. */
export interface RelayHttpClient {
  claimCode(
    request: ClaimRequest,
    signal: AbortSignal,
  ): Promise<RelayResult<ChannelTokenResponse | ClaimPendingResponse>>;
  refreshToken(
    request: TokenRefreshRequest,
    channelToken: string,
  ): Promise<RelayResult<ChannelTokenResponse>>;
  deleteFollow(credentials: FollowCredentials): Promise<RelayResult<null>>;
  registerDevice(request: DeviceRequest, channelToken: string): Promise<RelayResult<null>>;
  fetchStatuses(credentials: DeviceCredentials): Promise<RelayResult<StatusesResponse>>;
  fetchHealth(timeoutMs: number): Promise<RelayResult<HealthResponse>>;
  sendCrashReport(report: CrashReport): Promise<RelayResult<null>>;
}

export interface RelaySocketHandlers {
  onConnect(): void;
  /** The handshake failed or the connection closed. A socket never reconnects by itself. */
  onClose(): void;
  onPing(): void;
  onStatus(status: Status): void;
  onHeartbeat(heartbeat: Heartbeat): void;
  onRevoked(shareId: string): void;
}

export interface RelaySocket {
  /** The relay responds with a `status` or a `revoked` event. */
  subscribe(credentials: FollowCredentials): void;
  /** No handler is called after `close` returns. */
  close(): void;
}

export interface RelayClient extends RelayHttpClient {
  baseUrl: string;
  openSocket(credentials: DeviceCredentials, handlers: RelaySocketHandlers): RelaySocket;
}
