import type { Config } from 'tailwindcss';
import { colors, radii, spacing, typeScale } from './theme/tokens';

function inPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));
}

export default {
  // Absolute, because the dev entry builds from another folder.
  content: [`${__dirname}/{app,component}/**/*.{ts,tsx}`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset is published without module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: Object.fromEntries(
      Object.entries(typeScale).map(([name, [size, line]]) => [
        name,
        [`${size}px`, `${line}px`] as [string, string],
      ]),
    ),
    extend: { borderRadius: inPixels(radii), spacing: inPixels(spacing) },
  },
} satisfies Config;
