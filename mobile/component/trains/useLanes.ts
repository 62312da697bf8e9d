import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing, typeScale } from '@/theme/tokens';
import { TRACK_WIDTH } from './Track';

const LANE = { share: 0.3, least: 98, roomy: 116, most: 150 };
const LARGE_TEXT_FROM = 1.2;

/** The room for the trains on each side of the track. */
export interface Lanes {
  width: number;
  textScale: number;
  isNarrow: boolean;
}

interface MeasuredLanes {
  lanes: Lanes;
  measureScreen(event: LayoutChangeEvent): void;
  /** For one line of secondary text. Its height tells the text size, which Android scales unevenly. */
  measureText(event: LayoutChangeEvent): void;
}

export function useLanes(): MeasuredLanes {
  const window = useWindowDimensions();
  const [screenWidth, setScreenWidth] = useState(window.width);
  const [textScale, setTextScale] = useState(window.fontScale);

  return useMemo(() => {
    // With large text each lane takes half the screen, and station names stand above the trains.
    const isCentred = textScale >= LARGE_TEXT_FROM;
    const width = isCentred
      ? Math.floor((screenWidth - spacing.gutter - spacing.gap - TRACK_WIDTH) / 2)
      : Math.round(Math.min(LANE.most, Math.max(LANE.least, screenWidth * LANE.share)));
    // A hidden tab measures as nothing.
    return {
      lanes: { width, textScale, isNarrow: width < LANE.roomy * textScale },
      measureScreen: ({ nativeEvent: { layout } }) => setScreenWidth((known) => layout.width || known),
      measureText: ({ nativeEvent: { layout } }) =>
        setTextScale((known) => layout.height / typeScale.secondary[1] || known),
    };
  }, [screenWidth, textScale]);
}
