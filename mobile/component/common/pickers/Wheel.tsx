import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A browser reports no end of a scroll, so a pause this long stands for it everywhere. */
const SETTLE_MS = 120;

const ROW = spacing.touch;

const BAND_ENDS = { start: 'rounded-l-xl', end: 'rounded-r-xl', both: 'rounded-xl' };

interface WheelProps {
  /** Spoken only. */
  label: string;
  options: readonly { value: number; label: string }[];
  value: number;
  onChange(value: number): void;
  /** Follows the chosen value, such as "min". */
  unit?: string;
  /** Which ends of the yellow band are rounded; wheels side by side share one band. */
  ends?: keyof typeof BAND_ENDS;
}

/** One column of a picker: scroll it, or tap a value. It fills its share of a row. */
export function Wheel({ label, options, value, onChange, unit, ends = 'both' }: WheelProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [held, setHeld] = useState(false);
  const [restingAt, setRestingAt] = useState<{ offset: number } | null>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const chosenOffset =
    Math.max(
      0,
      options.findIndex((option) => option.value === value),
    ) * ROW;

  function align(): void {
    scroller.current?.scrollTo({ y: chosenOffset, animated: false });
  }
  useEffect(align, [chosenOffset]);
  useEffect(() => () => clearTimeout(settling.current), [chosenOffset]);

  const settle = useEffectEvent((offset: number) => {
    const nearest = options[Math.min(options.length - 1, Math.max(0, Math.round(offset / ROW)))];
    if (nearest.value !== value) onChange(nearest.value);
    else if (Math.abs(offset - chosenOffset) > 1) align();
  });
  useEffect(() => {
    if (restingAt && !held) settle(restingAt.offset);
  }, [restingAt, held]);

  return (
    <View className="flex-1" style={{ height: ROW * 3 }}>
      <View className={`absolute inset-x-0 bg-soft ${BAND_ENDS[ends]}`} style={{ top: ROW, height: ROW }} />
      <ScrollView
        ref={scroller}
        role="radiogroup"
        aria-label={label}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={ROW}
        decelerationRate="fast"
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingVertical: ROW }}
        onContentSizeChange={align}
        onScrollBeginDrag={() => setHeld(true)}
        onScrollEndDrag={() => setHeld(false)}
        onScroll={({ nativeEvent }) => {
          const offset = nativeEvent.contentOffset.y;
          setRestingAt(null);
          clearTimeout(settling.current);
          settling.current = setTimeout(() => setRestingAt({ offset }), SETTLE_MS);
        }}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={unit ? `${option.label} ${unit}` : option.label}
              onPress={() => onChange(option.value)}
              className="h-touch flex-row items-center justify-center gap-1"
            >
              <Text
                size="title"
                weight={chosen ? 'bold' : 'regular'}
                tone={chosen ? 'ink' : 'faint'}
                tabular
                capped
              >
                {option.label}
              </Text>
              {chosen && unit ? (
                <Text size="secondary" weight="bold" capped className="pt-1">
                  {unit}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
