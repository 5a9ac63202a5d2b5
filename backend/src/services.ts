import type { RelayContext } from './context';
import { DeviceService } from './modules/devices/devices.service';
import type { PushSender } from './modules/devices/pushSender';
import { FollowService } from './modules/follows/follows.service';
import { PairingService } from './modules/pairing/pairing.service';
import { ReportService } from './modules/reports/reports.service';
import { ShareService } from './modules/shares/shares.service';
import { TokenService } from './modules/tokens/tokens.service';

/** The operations of the protocol. HTTP routers and socket handlers both call these. */
export interface Services {
  devices: DeviceService;
  follows: FollowService;
  pairing: PairingService;
  reports: ReportService;
  shares: ShareService;
  tokens: TokenService;
}

export function createServices(context: RelayContext, pushSender?: PushSender): Services {
  const tokens = new TokenService(context);
  const devices = new DeviceService(context, tokens, pushSender);
  return {
    devices,
    follows: new FollowService(context, tokens),
    pairing: new PairingService(context),
    reports: new ReportService(context, devices),
    shares: new ShareService(context),
    tokens,
  };
}
