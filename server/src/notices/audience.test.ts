import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFor, type Addressing, type Recipient } from './audience';
import { dueQuietEnds } from './quietRepeats';

const NOTICE: Addressing = {
  deviceId: null,
  lineIds: ['a', 'b'],
  halfHour: 16,
  forQuietEnd: null,
  missedHalfHour: null,
};
const RIDER: Recipient = { deviceId: 1, lineIds: ['b', 'c'], quietStart: null, quietEnd: null };
/** Quiet from 23:00 to 06:00. */
const SLEEPER = { ...RIDER, quietStart: 46, quietEnd: 12 };

test('N3: a line notice is for the followers of any of its lines', () => {
  expect(isFor(NOTICE, RIDER)).toBe(true);
  expect(isFor(NOTICE, { ...RIDER, lineIds: ['c'] })).toBe(false);
});

test('N5: quiet hours cross midnight, and take in their start but not their end', () => {
  const heard = [45, 46, 0, 11, 12].map((halfHour) => isFor({ ...NOTICE, halfHour }, SLEEPER));
  expect(heard).toEqual([true, false, false, false, true]);
});

test('N5: a watch notice is for its own device alone, at any hour', () => {
  const notice = { ...NOTICE, lineIds: null, deviceId: 1, halfHour: 0 };
  expect(isFor(notice, SLEEPER)).toBe(true);
  expect(isFor(notice, { ...RIDER, deviceId: 2 })).toBe(false);
});

test('N5: whatever the quiet hours, a follower gets exactly one of a notice and its repeats', () => {
  const halfHour = fc.nat(47);
  fc.assert(
    fc.property(halfHour, halfHour, halfHour, (written, quietStart, quietEnd) => {
      const log = [{ ...NOTICE, halfHour: written }];
      for (let now = written + 1, isLast = false; !isLast; now++) {
        const due = dueQuietEnds(written, now - 1, now);
        const repeat = { ...NOTICE, halfHour: now % 48, missedHalfHour: written };
        log.push(...due.ends.map((forQuietEnd) => ({ ...repeat, forQuietEnd })));
        isLast = due.isLast;
      }
      expect(log.filter((entry) => isFor(entry, { ...RIDER, quietStart, quietEnd }))).toHaveLength(1);
    }),
    { numRuns: 1000 },
  );
});
