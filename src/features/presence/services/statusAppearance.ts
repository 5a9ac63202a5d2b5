import type { IconName } from '@shared/theme/iconGlyphs';
import type { ColorToken } from '@shared/theme/tokens';
import { hasEnded, type Person, type PersonStatus } from '../store/person';

const ICON_BY_STATUS: Record<PersonStatus, IconName> = {
  video: 'videocam',
  audio: 'mic',
  free: 'check',
  offline: 'power-settings-new',
  unknown: 'more-horiz',
  unpaired: 'key-off',
  revoked: 'link-off',
};

export interface StatusAppearance {
  icon: IconName;
  /** `lit`: filled with `color`. `off`: filled with a neutral tone. `outline`: unconfirmed. */
  variant: 'lit' | 'off' | 'outline';
  /** The color of the lamp and of the status label. */
  color: ColorToken;
}

/** The only function that lights a lamp. It requires `isConfirmed`. */
export function getStatusAppearance({
  status,
  isConfirmed,
}: Pick<Person, 'status' | 'isConfirmed'>): StatusAppearance {
  const icon = ICON_BY_STATUS[status];
  if (hasEnded(status)) return { icon, variant: 'off', color: 'offline' };
  if (!isConfirmed || status === 'unknown') return { icon, variant: 'outline', color: 'offline' };
  return { icon, variant: status === 'offline' ? 'off' : 'lit', color: status };
}
