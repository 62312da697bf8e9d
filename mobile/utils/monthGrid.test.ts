import { monthGrid, shiftMonth } from './monthGrid';

test('a month is laid out in whole weeks from Sunday', () => {
  const weeks = monthGrid('2027-01');
  expect(weeks).toHaveLength(6);
  expect([weeks[0][0], weeks[0][5], weeks[5][0]]).toEqual(['2026-12-27', '2027-01-01', '2027-01-31']);
  expect(monthGrid('2026-02')).toHaveLength(4);
  expect(monthGrid('2028-02').flat()).toContain('2028-02-29');
});

test('months shift across the turn of a year', () => {
  expect([shiftMonth('2026-12', 1), shiftMonth('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});
