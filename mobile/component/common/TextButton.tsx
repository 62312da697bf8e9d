import type { ReactElement } from 'react';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  spokenLabel?: string;
  onPress(): void;
}

/** A borderless, right-aligned button for the end of a row. */
export function TextButton({ label, spokenLabel, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch items-end justify-center"
    >
      <Text size="secondary" weight="bold">
        {label}
      </Text>
    </Touchable>
  );
}
