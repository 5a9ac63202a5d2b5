import { getSecretKey, type Follow, type FollowService } from '@features/follows';
import type { PresenceService } from '@features/presence';
import type { GlanceDocument, GlancePerson, TextTemplate } from '@shared/device/glanceDocument';
import { formatPersonUrl, HOME_URL, SCAN_URL } from '@shared/navigation/appUrls';
import type { AppDependencies } from '@shared/state/appDependencies';
import { fontFamilies, palettes } from '@shared/theme/tokens';
import { formatDuration } from '@shared/time/formatTime';
import type { i18n as I18n } from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { InvalidatedSnapshots } from '../store/invalidatedSnapshots';
import type { WidgetConfigs } from '../store/widgetConfigs';
import {
  CAPACITY_BY_SIZE,
  FETCH_TIMEOUT_MS,
  FREE_LIT_DURATION_MS,
  MIN_FETCH_INTERVAL_MS,
  RELOAD_INTERVAL_MS,
  STALE_AGE_MS,
} from './glanceLimits';
import { createGlanceSnapshot } from './glanceSnapshot';
import { createStatusStyles } from './statusStyles';

/** Leaves room for a symbol and a clock time in an inline complication. */
const SHORT_NAME_LENGTH = 8;

const TEMPLATE_PLACEHOLDER = '%@';

export interface GlanceSources {
  follows: FollowService;
  presence: PresenceService;
  i18n: I18n;
}

interface DocumentSources extends GlanceSources {
  invalidatedSnapshots: InvalidatedSnapshots;
  widgetConfigs: WidgetConfigs;
}

function shortenName(name: string): string {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= SHORT_NAME_LENGTH) return name;
  const prefix = graphemes.slice(0, SHORT_NAME_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

function splitTemplate(text: string): TextTemplate {
  const [prefix = '', suffix = ''] = text.split(TEMPLATE_PLACEHOLDER);
  return { prefix, suffix };
}

function createLabels(i18n: I18n): GlanceDocument['labels'] {
  const { t } = i18n;
  const formatAgeUnder = (ageMs: number): string =>
    t('glances:ageUnder', { duration: formatDuration(ageMs, i18n.getFixedT(null, 'app')) });
  return {
    appName: t('appName'),
    refresh: t('actions.refresh'),
    addPerson: t('glances:addPerson'),
    choosePerson: t('glances:choosePerson'),
    openPhoneApp: t('glances:openPhoneApp'),
    underFreeLitDuration: formatAgeUnder(FREE_LIT_DURATION_MS),
    underStaleAge: formatAgeUnder(STALE_AGE_MS),
    age: splitTemplate(t('time.ago', { duration: TEMPLATE_PLACEHOLDER })),
    updated: splitTemplate(t('glances:updated', { time: TEMPLATE_PLACEHOLDER })),
  };
}

export function createGlanceDocument(
  { relay, clock }: AppDependencies,
  { follows, presence, i18n, invalidatedSnapshots, widgetConfigs }: DocumentSources,
): GlanceDocument {
  const styles = createStatusStyles(i18n);
  const nowMs = clock.getWallTime();

  function createPerson(follow: Follow, nameIndex: number): GlancePerson {
    const identity = {
      followId: follow.id,
      name: follow.displayName,
      shortName: shortenName(follow.displayName),
      nameIndex,
      url: formatPersonUrl(follow.id),
    };
    if (follow.state !== 'active') {
      return { ...identity, status: follow.state, snapshot: null, tokenReference: null };
    }

    const tokenReference = {
      shareId: follow.shareId,
      secretKey: getSecretKey(follow.pairingId),
      issuedAt: follow.tokenIssuedAt,
    };
    const known = presence.getKnownStatus(follow);
    if (!known) return { ...identity, status: 'unknown', snapshot: null, tokenReference };

    const snapshot = createGlanceSnapshot(known, {
      litDurationMs: styles[known.status].litDurationMs,
      isInvalidated: invalidatedSnapshots.isInvalidated(known),
      nowMs,
    });
    return { ...identity, status: known.status, snapshot, tokenReference };
  }

  const peopleByName = follows.getFollows().map(createPerson);
  const people = presence.people
    .getState()
    .people.flatMap(({ followId }) => peopleByName.filter(person => person.followId === followId));

  return {
    version: 1,
    people,
    styles,
    staleAgeMs: STALE_AGE_MS,
    capacities: CAPACITY_BY_SIZE,
    widgetConfigs: Object.values(widgetConfigs.readAll()),
    labels: createLabels(i18n),
    links: { home: HOME_URL, addPerson: SCAN_URL },
    palettes,
    fonts: fontFamilies,
    fetchSettings: {
      url: `${relay.baseUrl}/statuses`,
      deviceId: follows.deviceId,
      timeoutMs: FETCH_TIMEOUT_MS,
      minIntervalMs: MIN_FETCH_INTERVAL_MS,
      reloadIntervalMs: RELOAD_INTERVAL_MS,
    },
  };
}
