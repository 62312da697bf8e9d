import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/theme/tokens';

interface Paints {
  yellow: string;
  dark: string;
  pale: string;
}

const line = { fill: 'none', stroke: colors.ink, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const gleam = { ...line, stroke: colors.white, strokeWidth: 2.2, opacity: 0.65 } as const;

/** Each is drawn on a square of 64. */
export const drawings = {
  train: ({ yellow, dark }) => (
    <G>
      <Path d="M22 50l-6 9M42 50l6 9" {...line} stroke={colors.panel} strokeWidth={4} />
      <Rect x="12" y="3" width="40" height="49" rx="13" fill={yellow} />
      <Rect x="26" y="7" width="12" height="3" rx="1.5" fill={colors.panel} />
      <Rect x="17" y="13" width="30" height="18" rx="6" fill={dark} />
      <Path d="M23 27l8-10" {...gleam} opacity={0.35} />
      <Circle cx="22" cy="40" r="3.7" fill={colors.white} />
      <Circle cx="42" cy="40" r="3.7" fill={colors.white} />
      <Rect x="27" y="46" width="10" height="3" rx="1.5" fill={colors.gold} />
    </G>
  ),
  seat: ({ yellow, dark, pale }) => (
    <G>
      <Rect x="30" y="47" width="7" height="10" fill={dark} />
      <Rect x="20" y="55" width="28" height="4.5" rx="2.2" fill={dark} />
      <G transform="rotate(-10 22 26)">
        <Rect x="14" y="4" width="16" height="43" rx="8" fill={yellow} />
        <Rect x="21" y="8" width="11" height="12" rx="5" fill={pale} />
      </G>
      <Rect x="18" y="37" width="37" height="13" rx="6.5" fill={yellow} />
      <Rect x="25" y="29" width="24" height="5" rx="2.5" fill={dark} />
    </G>
  ),
  sign: ({ yellow, dark }) => (
    <G>
      <Rect x="29" y="44" width="6" height="17" rx="2" fill={dark} />
      <Rect x="13" y="7" width="38" height="38" rx="8" transform="rotate(45 32 26)" fill={yellow} />
      <Path d="M25 35v-7a5 5 0 0 1 5-5h10M35 17l6 6-6 6" {...line} strokeWidth={3.8} />
    </G>
  ),
  clock: ({ yellow, pale }) => (
    <G>
      <Circle cx="32" cy="30" r="27" fill={yellow} />
      <Circle cx="32" cy="30" r="20" fill={pale} />
      <Path d="M32 13v2M32 45v2M15 30h2M47 30h2" {...line} stroke={colors.dash} strokeWidth={1.6} />
      <Path d="M32 19v11l9 5" {...line} strokeWidth={3.6} />
      <Circle cx="32" cy="30" r="3" fill={colors.ink} />
    </G>
  ),
  bell: ({ yellow, dark }) => (
    <G>
      <Circle cx="32" cy="51" r="6.5" fill={dark} />
      <Rect x="28.5" y="2" width="7" height="9" rx="3.5" fill={dark} />
      <Path
        d="M32 7c11 0 16 9 16 19 0 9 2 13 6 17 2 3 1 6-3 6H13c-4 0-5-3-3-6 4-4 6-8 6-17 0-10 5-19 16-19z"
        fill={yellow}
      />
      <Path d="M22 24c0-5 2-8 5-10" {...gleam} />
    </G>
  ),
  map: ({ yellow, dark, pale }) => (
    <G>
      <Path
        d="M8 24l15-5 18 5 13-4c2-1 4 1 4 3v28c0 1-1 3-2 3l-15 5-18-5-13 4c-2 1-4-1-4-3V27c0-1 1-3 2-3z"
        fill={yellow}
      />
      <Path d="M23 19l18 5v35l-18-5z" fill={colors.white} opacity={0.35} />
      <Path d="M15 47c7-11 12 5 24-4" {...line} strokeWidth={2.6} strokeDasharray="0.1 5.2" />
      <Circle cx="14.5" cy="47.5" r="3.4" fill={colors.white} />
      <Path d="M42 3c7 0 12 5 12 12 0 8-8 16-12 23-4-7-12-15-12-23 0-7 5-12 12-12z" fill={dark} />
      <Circle cx="42" cy="15" r="4.8" fill={pale} />
    </G>
  ),
  ticket: ({ yellow, dark }) => (
    <G>
      <Rect x="9" y="12" width="48" height="29" rx="6" transform="rotate(9 32 28)" fill={dark} />
      <G transform="rotate(-9 32 38)">
        <Path
          d="M11 21h42a6 6 0 0 1 6 6v6a4.5 4.5 0 0 0 0 9v6a6 6 0 0 1-6 6H11a6 6 0 0 1-6-6v-6a4.5 4.5 0 0 0 0-9v-6a6 6 0 0 1 6-6z"
          fill={yellow}
        />
        <Path d="M16 33h20M32 29l4 4-4 4" {...line} strokeWidth={3} />
        <Path d="M16 44h14" {...gleam} strokeWidth={3} opacity={0.9} />
        <Path d="M45 26v24" {...line} stroke={colors.gold} strokeWidth={2} strokeDasharray="2 5" />
      </G>
    </G>
  ),
  board: ({ yellow, dark }) => (
    <G>
      <Rect x="13" y="46" width="5" height="14" rx="2" fill={colors.panel} />
      <Rect x="42" y="46" width="5" height="14" rx="2" fill={colors.panel} />
      <Rect x="3" y="13" width="54" height="37" rx="8" fill={dark} />
      <Path d="M11 23h8M11 32h8M11 41h8" {...line} stroke={colors.brand} strokeWidth={3.6} />
      <Path d="M26 23h12M26 32h22M26 41h17" {...gleam} strokeWidth={3.6} opacity={0.85} />
      <Path
        d="M50 3l3.4 7 7.6 1-5.5 5.4 1.3 7.6-6.8-3.6-6.8 3.6 1.3-7.6L39 11l7.6-1z"
        fill={yellow}
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  ),
  cloud: ({ yellow, dark }) => (
    <G>
      <Path d="M17 47a13 13 0 0 1-2-26 17 17 0 0 1 33 1 12.5 12.5 0 0 1-1 25z" fill={yellow} />
      <Path d="M21 21c1-4 4-7 8-8" {...gleam} />
      <Circle cx="44" cy="46" r="12" fill={dark} />
      <Path d="M44 40v7M44 52v0.1" {...gleam} strokeWidth={3.2} opacity={1} />
    </G>
  ),
} satisfies Record<string, (paints: Paints) => ReactElement>;

export type PictureName = keyof typeof drawings;
