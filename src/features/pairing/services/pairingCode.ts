import {
  PAIRING_VERSION,
  pairingPayloadSchema,
  URL_SCHEME,
  type PairingPayload,
} from '@doorlight/protocol';
import { parse as parseQuery } from 'query-string';

export type CodeError =
  'notACode' | 'incomplete' | 'unsupportedVersion' | 'multiple' | 'tooLong' | 'expired';
export type CodeResult = { ok: true; payload: PairingPayload } | { ok: false; error: CodeError };

/** Far more than a message with a code in it. Longer text is rejected without a search. */
const MAX_TEXT_LENGTH = 20_000;

/** Three times the longest valid query, which leaves room for inserted whitespace. */
const MAX_QUERY_LENGTH = 512;

/** An `exp` with fewer digits was truncated: epoch seconds have had 10 digits since 2001. */
const MIN_EXP = 1e9;

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const EMAIL_QUOTE_MARKERS = /^[ >]+/gm;

/** A mail client can wrap a line at any character, so whitespace may follow each one. */
const URL_PREFIX = new RegExp([...`${URL_SCHEME}://pair`, '/?', '\\?'].join('\\s*'), 'i');

/**
 * An `&` ends every parameter but the last, so whitespace inside those is a line wrap. The last
 * parameter ends at whitespace, where a sentence may continue, unless it is a wrapped `e`.
 */
const INNER_PARAMETER = String.raw`[\w\s]+=[\w\s%.-]*&`;
const WRAPPED_EXP = String.raw`e\s*=(?:\s*\d){10}\d*`;
const LAST_PARAMETER = String.raw`\w+\s*=\s*[\w%-]*`;
const QUERY = new RegExp(`^(?:${INNER_PARAMETER})*\\s*(?:${WRAPPED_EXP}|${LAST_PARAMETER})`, 'i');

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(EMAIL_QUOTE_MARKERS, '')
    .replace(/&amp;/gi, '&')
    .replace(/\s+/g, ' ');
}

function extractQuery(textAfterPrefix: string): string {
  const query = QUERY.exec(textAfterPrefix.slice(0, MAX_QUERY_LENGTH))?.[0] ?? '';
  return query.replace(/\s/g, '').replace(/\w+=/g, key => key.toLowerCase());
}

function parsePayload(query: string): CodeResult {
  const { v, s, c, e } = parseQuery(query);
  if (v && Number(v) !== PAIRING_VERSION) return { ok: false, error: 'unsupportedVersion' };

  const payload = pairingPayloadSchema.safeParse({
    v: Number(v),
    shareId: s,
    claim: c,
    exp: Number(e),
  }).data;
  return payload && payload.exp >= MIN_EXP
    ? { ok: true, payload }
    : { ok: false, error: 'incomplete' };
}

/** Finds the pairing code in scanned, pasted or linked text. Does not check `exp` against a clock. */
export function parsePairingCode(text: string): CodeResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, error: 'tooLong' };

  const [query, ...otherQueries] = normalizeText(text).split(URL_PREFIX).slice(1).map(extractQuery);
  if (query === undefined) return { ok: false, error: 'notACode' };
  if (otherQueries.some(other => other !== query)) return { ok: false, error: 'multiple' };
  return parsePayload(query);
}
