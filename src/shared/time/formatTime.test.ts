import { DAY, HOUR, MINUTE } from '../../../test/support/testClock';
import { TestDevice } from '../../../test/support/testDevice';
import { createI18n } from '../i18n/createI18n';
import { formatDuration, formatPastTime } from './formatTime';

const { t } = createI18n(new TestDevice().startProcess().device);

it.each([
  [-MINUTE, 'just now'],
  [MINUTE - 1, 'just now'],
  [HOUR - 1, '59 min'],
  [HOUR, '1 h'],
  [65 * MINUTE, '1 h 5 min'],
  [3 * DAY + HOUR, '3 d'],
])('formats a duration of %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs, t)).toBe(expectedText);
});

it.each([
  ['2027-01-11T00:02', '00:02'],
  ['2027-01-10T23:58', 'yesterday 23:58'],
  ['2027-01-08T14:02', '3 d ago'],
])('formats %s as "%s" on the morning of 11 January', (localTime, expectedText) => {
  expect(formatPastTime(Date.parse(localTime), Date.parse('2027-01-11T08:00'), t)).toBe(
    expectedText,
  );
});
