import { displayNameSchema } from './displayName';

const getError = text => displayNameSchema.safeParse(text).error?.issues[0].message;

describe.each([
  ['a letter', 'a'],
  ['a decomposed accent', 'e\u0301'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇫🇷'],
  ['a Devanagari syllable', 'क्षि'],
  ['an ideograph outside the BMP', '𠮷'],
])('%s', (_description, character) => {
  it('fits 40 times', () => {
    expect(displayNameSchema.parse(character.repeat(40))).toBe(character.repeat(40));
  });

  it('does not fit 41 times', () => {
    expect(getError(character.repeat(41))).toBe('tooLong');
  });
});

it.each(['', '   ', '\n\t', '\u3000', '\u200B\u200D', '\u3164'])('rejects %j as blank', text => {
  expect(getError(text)).toBe('blank');
});

it('trims a name and joins its lines', () => {
  expect(displayNameSchema.parse(' Top\r\nfloor\n')).toBe('Top floor');
});

it('rejects one grapheme of thousands of combining marks', () => {
  expect(getError(`a${'\u0301'.repeat(5_000)}`)).toBe('tooLong');
});
