import { formatPairingUrl } from '@doorlight/protocol';
import fc from 'fast-check';
import { parsePairingCode } from './pairingCode';

const PAYLOAD = { v: 1, shareId: 'Share_id-123', claim: '-Claim_secret9_', exp: 1799460000 };
const URL = formatPairingUrl(PAYLOAD);
const REORDERED_URL = `doorlight://pair?e=${PAYLOAD.exp}&v=1&s=${PAYLOAD.shareId}&c=${PAYLOAD.claim}`;

it.each([
  ['nothing around it', URL],
  ['surrounding whitespace', ` \t${URL}\r\n`],
  ['straight quotes', `"${URL}"`],
  ['French quotes', `«\u00A0${URL}\u00A0»`],
  ['angle brackets', `<${URL}>`],
  ['a sentence around it', `Here is my code: ${URL}. Scan it & tell me!`],
  ['a number after it', `${URL} 5 minutes left`],
  ['a capitalized scheme', URL.replace('doorlight://pair', 'Doorlight://PAIR')],
  ['a slash before the query', URL.replace('pair?', 'pair/?')],
  ['reordered parameters', REORDERED_URL],
  ['reordered parameters in a sentence', `Use ${REORDERED_URL} before noon.`],
  ['an unknown parameter', `${URL}&source=mail`],
  ['HTML-escaped ampersands', URL.replaceAll('&', '&amp;')],
  ['zero-width spaces', URL.replaceAll('&', '\u200B&')],
  ['a quoted, wrapped e-mail reply', `> ${URL.slice(0, 30)}\r\n> ${URL.slice(30)}`],
  ['a Markdown link that repeats it', `[${URL}](${URL})`],
])('parses a code with %s', (_description, text) => {
  expect(parsePairingCode(text)).toEqual({ ok: true, payload: PAYLOAD });
});

it.each([
  ['an empty string', '', 'notACode'],
  ['another scheme', URL.replace('doorlight', 'https'), 'notACode'],
  ['version 2', URL.replace('v=1', 'v=2'), 'unsupportedVersion'],
  ['no version', URL.replace('v=1&', ''), 'incomplete'],
  ['a 7-character shareId', URL.replace(PAYLOAD.shareId, '1234567'), 'incomplete'],
  ['a 65-character claim', URL.replace(PAYLOAD.claim, 'a'.repeat(65)), 'incomplete'],
  ['a stray percent sign', URL.replace('Share_id', 'Share%id'), 'incomplete'],
  ['a repeated parameter', `${URL}&s=another-share`, 'incomplete'],
  ['a truncated exp', URL.slice(0, -3), 'incomplete'],
  ['two different codes', `${URL}\n${URL.replace('secret9', 'secret8')}`, 'multiple'],
  ['a megabyte of text', 'a'.repeat(1_000_000) + URL, 'tooLong'],
])('rejects %s', (_description, text, error) => {
  expect(parsePairingCode(text)).toEqual({ ok: false, error });
});

it('parses any valid code that is wrapped at any column', () => {
  const identifier = fc.stringMatching(/^[A-Za-z0-9_-]{8,64}$/);
  const payloads = fc.record({
    v: fc.constant(1),
    shareId: identifier,
    claim: identifier,
    exp: fc.integer({ min: 1e9, max: 2e9 }),
  });

  fc.assert(
    fc.property(
      payloads,
      fc.integer({ min: 1, max: 120 }),
      fc.constantFrom('\n', '\r\n', ' '),
      (payload, column, separator) => {
        const lines = formatPairingUrl(payload).match(new RegExp(`.{1,${column}}`, 'g'));
        expect(parsePairingCode(`Code: ${lines.join(separator)} thanks`)).toEqual({
          ok: true,
          payload,
        });
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});
