import type { ReportRequest, ReportResponse, ViewersResponse } from './desktop';
import type { ErrorResponse } from './errors';
import type { FollowCredentials, RevokedEvent } from './phone';
import type { Heartbeat, Status } from './status';

export const DESKTOP_NAMESPACE = '/desktop';

export type SubscribeAck = Record<string, never> | ErrorResponse;

export interface PhoneToRelayEvents {
  subscribe: (credentials: FollowCredentials, acknowledge: (ack: SubscribeAck) => void) => void;
}

export interface RelayToPhoneEvents {
  status: (status: Status) => void;
  heartbeat: (heartbeat: Heartbeat) => void;
  revoked: (event: RevokedEvent) => void;
}

export interface DesktopToRelayEvents {
  report: (
    report: ReportRequest,
    acknowledge: (ack: ReportResponse | ErrorResponse) => void,
  ) => void;
}

export interface RelayToDesktopEvents {
  viewers: (event: ViewersResponse) => void;
}
