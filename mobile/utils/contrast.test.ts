import fc from 'fast-check';
import { colors } from '@/theme/tokens';
import { contrast, readableOn, textColorOn } from './contrast';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test('text is readable on, and in, any colour that an operator gives', () => {
  fc.assert(
    fc.property(anyColor, (color) => {
      expect(contrast(color, textColorOn(color))).toBeGreaterThanOrEqual(4.5);
      expect(contrast(colors.band, readableOn(colors.band, color))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});
