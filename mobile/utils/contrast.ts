import { colors } from '@/theme/tokens';
import { memoize } from './memoize';

const READABLE = 4.5;

function channels(hex: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

const getLuminance = memoize((hex: string): number => {
  const [red, green, blue] = channels(hex).map((channel) => {
    const level = channel / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
});

export function contrast(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** An operator's colour, darkened just enough to be read as text on a pale ground. */
export function readableOn(ground: string, color: string): string {
  if (contrast(color, ground) >= READABLE || getLuminance(color) === 0) return color;
  const darker = channels(color).map((channel) =>
    Math.floor(channel * 0.9)
      .toString(16)
      .padStart(2, '0'),
  );
  return readableOn(ground, `#${darker.join('')}`);
}

/** White or black, for text on a colour from the operator's data. */
export function textColorOn(ground: string): string {
  return contrast(ground, colors.white) >= READABLE ? colors.white : readableOn(ground, colors.ink);
}
