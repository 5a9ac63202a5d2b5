import { getStatusAppearance, hasEnded, RANK_BY_STATUS } from '@features/presence';
import type { GlanceStatus, LampStyle, StatusStyle } from '@shared/device/glanceDocument';
import type { i18n as I18n } from 'i18next';
import { FREE_LIT_DURATION_MS, STALE_AGE_MS } from './glanceLimits';

const UNCONFIRMED_INLINE_SYMBOL = 'questionmark';

function createStatusStyle(status: GlanceStatus, symbol: string, { t }: I18n): StatusStyle {
  const hasStatus = status !== 'unknown' && !hasEnded(status);
  const label = hasStatus ? t(`status.${status}`) : t(`glances:shortStatus.${status}`);

  function createLampStyle(isConfirmed: boolean): LampStyle {
    const isLastKnown = hasStatus && !isConfirmed;
    return {
      ...getStatusAppearance({ status, isConfirmed }),
      symbol,
      inlineSymbol: isLastKnown ? UNCONFIRMED_INLINE_SYMBOL : symbol,
      spokenLabel: isLastKnown ? t('status.lastKnown', { label }) : label,
    };
  }

  return {
    rank: RANK_BY_STATUS[status],
    label,
    litDurationMs: status === 'free' ? FREE_LIT_DURATION_MS : STALE_AGE_MS,
    confirmed: createLampStyle(true),
    unconfirmed: createLampStyle(false),
  };
}

export function createStatusStyles(i18n: I18n): Record<GlanceStatus, StatusStyle> {
  return {
    video: createStatusStyle('video', 'video.fill', i18n),
    audio: createStatusStyle('audio', 'mic.fill', i18n),
    free: createStatusStyle('free', 'checkmark', i18n),
    offline: createStatusStyle('offline', 'power', i18n),
    unknown: createStatusStyle('unknown', 'ellipsis', i18n),
    unpaired: createStatusStyle('unpaired', 'key', i18n),
    revoked: createStatusStyle('revoked', 'eye.slash', i18n),
  };
}
