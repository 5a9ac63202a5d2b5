import fc from 'fast-check';
import {
  getDocument,
  getWallTime,
  listLamps,
  revealMissedChange,
  startPublishedPhone,
} from '../../../../test/glances/glanceHelpers';
import { HOUR, MINUTE, SECOND } from '../../../../test/support/testClock';
import { planBitmap } from './bitmapPlan';

const WIDGET = { widgetId: '1', size: 'medium' };

function getPlan(phone, elapsedMs = 0, hasExactAlarms = true) {
  const nowMs = getWallTime(phone) + elapsedMs;
  return planBitmap(getDocument(phone), WIDGET, { nowMs, hasExactAlarms });
}

test.each([
  [0, 'free-lit', '12:00 · < 5 min ago', 5 * MINUTE],
  [5 * MINUTE, 'free-outline', '12:00 · < 30 min ago', 30 * MINUTE],
  [30 * MINUTE, 'free-outline', 'Updated 12:00', null],
])('after %i ms it draws %s and "%s"', async (elapsedMs, lamp, caption, redrawAfterMs) => {
  const { phone } = await startPublishedPhone();
  const plan = getPlan(phone, elapsedMs);

  expect(listLamps(plan.frame)).toEqual([`Kitchen ${lamp}`]);
  expect(plan.caption).toBe(caption);
  expect(plan.redrawAtMs).toBe(redrawAfterMs && getWallTime(phone) + redrawAfterMs);
});

test.each([
  ['free', 5 * MINUTE],
  ['video', 30 * MINUTE],
])('the latest delivery of an inexact alarm puts %s out by %i ms', async (status, deadlineMs) => {
  const { phone } = await startPublishedPhone(status);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: deadlineMs }), elapsedMs => {
      const { frame, redrawAtMs } = getPlan(phone, elapsedMs, false);
      fc.pre(frame.items[0].lamp.variant === 'lit');
      const alarmDelayMs = redrawAtMs - getWallTime(phone) - elapsedMs;
      expect(elapsedMs + 1.75 * alarmDelayMs).toBeLessThanOrEqual(deadlineMs);
    }),
    { seed: 1 },
  );
});

test('one alarm puts out people whose heartbeats were staggered', async () => {
  const { phone, clock } = await startPublishedPhone();
  await clock.advance(25 * SECOND);
  await phone.followNewShare('Office');
  await phone.setSystemState({ isLocked: true });

  const alarmDelayMs = getPlan(phone).redrawAtMs - getWallTime(phone);
  const lamps = listLamps(getPlan(phone, alarmDelayMs).frame);
  expect(lamps).toEqual(['Kitchen free-outline', 'Office free-outline']);
});

test('a lit person gets a redraw even when another person is already stale', async () => {
  const { phone, share } = await startPublishedPhone();
  await phone.followNewShare('Office');
  await revealMissedChange(phone, share);

  const expected = { caption: 'Updated 12:00', redrawAtMs: getWallTime(phone) + 5 * MINUTE };
  expect(getPlan(phone)).toMatchObject(expected);
});

test('a confirmed "free" stays lit while the app is open, even with inexact alarms', async () => {
  const { phone, clock } = await startPublishedPhone();
  const lamps = new Set();
  while (clock.getMonotonicTime() < HOUR) {
    await clock.advance(7 * SECOND);
    lamps.add(listLamps(getPlan(phone, 0, false).frame)[0]);
  }
  expect([...lamps]).toEqual(['Kitchen free-lit']);
});
