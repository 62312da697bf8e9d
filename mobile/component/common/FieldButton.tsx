import type { ReactElement, ReactNode } from 'react';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  /** The field's name and its value. */
  spokenLabel: string;
  onPress(): void;
  children: ReactNode;
  className?: string;
}

/** A grey pill that shows a value and opens its picker. */
export function FieldButton({
  spokenLabel,
  onPress,
  children,
  className = '',
}: FieldButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-sheet bg-field px-4 py-2 ${className}`}
    >
      {children}
    </Touchable>
  );
}
