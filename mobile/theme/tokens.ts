/** Every colour, size and radius, named once for Tailwind and SVG alike. */
export const colors = {
  brand: '#F7CA21',
  soft: '#FFF2BF',
  wash: '#FFFBEA',
  gold: '#A67C00',
  white: '#FFFFFF',
  ink: '#0E0E0E',
  muted: '#4E4E4E',
  faint: '#69707D',
  dash: '#A3A9B7',
  border: '#E3E5EA',
  field: '#F3F3F3',
  band: '#F6F9FF',
  mist: '#EFF4FD',
  scrim: '#0E0E0E99',
  panel: '#323232',
  'panel-rule': '#FFFFFF24',
  'panel-muted': '#C9C9C9',
  'panel-alert': '#FF9E94',
  good: '#0B6B3A',
  'good-soft': '#E3F6EA',
  warn: '#7A4300',
  'warn-soft': '#FFE9C2',
  bad: '#B3122B',
  'bad-soft': '#FDE4E2',
  'bad-wash': '#FFF5F5',
  stop: '#C8102E',
  'art-light': '#FFE987',
  'art-deep': '#E0A100',
  'art-slate': '#4A4A4A',
} as const;
export type ColorName = keyof typeof colors;

/** Font size and line height, in points. */
export const typeScale = {
  figure: [28, 34],
  headline: [24, 30],
  title: [20, 26],
  lead: [17, 23],
  body: [15, 21],
  secondary: [13, 18],
  caption: [11, 15],
} as const;
export type TextSize = keyof typeof typeScale;

export const radii = { card: 16, panel: 20, sheet: 28 } as const;

export const spacing = { gutter: 16, gap: 12, touch: 44 } as const;

export const tileShadow = '0 2px 8px #0E0E0E1A';
