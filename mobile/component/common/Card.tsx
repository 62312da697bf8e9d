import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Spoken } from './Spoken';
import { Touchable } from './Touchable';

const TONES = {
  plain: 'border-border bg-white',
  /** Delayed lines, premium trains. */
  active: 'border-brand bg-wash',
  /** Suspended lines, cancelled watches. */
  held: 'border-stop bg-white',
  alarm: 'border-stop bg-bad-wash',
  lead: 'border-soft bg-soft',
  calm: 'border-band bg-band',
};
export type CardTone = keyof typeof TONES;

interface CardProps {
  children: ReactNode;
  tone?: CardTone;
  onPress?(): void;
  /** Makes the card one element for a screen reader, so it must hold no controls. */
  spokenLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({
  tone = 'plain',
  onPress,
  spokenLabel,
  className = '',
  ...rest
}: CardProps): ReactElement {
  const look = `rounded-card border px-4 py-3.5 ${TONES[tone]} ${className}`;
  if (onPress)
    return <Touchable onPress={() => onPress()} aria-label={spokenLabel} className={look} {...rest} />;
  if (spokenLabel) return <Spoken label={spokenLabel} className={look} {...rest} />;
  return <View className={look} {...rest} />;
}

/** A card of rows with a hairline between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className="rounded-card border border-border bg-white px-4">
      {Children.map(rows, (row, index) => (
        <View className={index === 0 ? 'border-t-0' : 'border-t border-border'}>{row}</View>
      ))}
    </View>
  );
}
