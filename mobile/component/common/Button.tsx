import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'bg-brand', tone: 'ink' },
  secondary: { ground: 'bg-field', tone: 'ink' },
  plain: { ground: 'bg-transparent', tone: 'ink' },
  danger: { ground: 'bg-stop', tone: 'white' },
  disabled: { ground: 'bg-field', tone: 'faint' },
} satisfies Record<string, { ground: string; tone: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  icon?: IconName;
  iconAfter?: IconName;
  /** Lower, for use inside a card. */
  compact?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'primary', icon, iconAfter, compact, disabled, className = '' } = props;
  const { ground, tone } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      onPress={() => props.onPress()}
      disabled={disabled}
      aria-label={props.spokenLabel ?? label}
      className={`flex-row items-center justify-center gap-2 rounded-sheet px-5 py-2 ${ground} ${compact ? 'min-h-touch' : 'min-h-[52px]'} ${className}`}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text weight="bold" size={compact ? 'body' : 'lead'} tone={tone} className="shrink text-center">
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={16} tone={tone} />}
    </Touchable>
  );
}
