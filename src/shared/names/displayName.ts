import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counted in grapheme clusters, so an emoji or an accented letter is one character. */
export const MAX_NAME_LENGTH = 40;

/** A grapheme cluster can be arbitrarily long. The longest emoji has 15 UTF-16 code units. */
const MAX_NAME_CODE_UNITS = MAX_NAME_LENGTH * 16;

const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

function normalizeName(text: string): string {
  return text.replace(LINE_BREAKS_AND_TABS, ' ').trim();
}

export function countNameCharacters(text: string): number {
  return countGraphemes(normalizeName(text));
}

function isWithinLimit(name: string): boolean {
  return name.length <= MAX_NAME_CODE_UNITS && countGraphemes(name) <= MAX_NAME_LENGTH;
}

export type NameError = 'blank' | 'tooLong';

/** Each issue's message is a NameError. */
export const displayNameSchema = z
  .string()
  .transform(normalizeName)
  .refine(name => VISIBLE_CHARACTER.test(name), 'blank')
  .refine(isWithinLimit, 'tooLong');
