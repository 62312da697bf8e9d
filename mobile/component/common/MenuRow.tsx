import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spoken } from '@/utils/joinParts';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface MenuRowProps {
  /** An icon's name, drawn on a yellow disc, or a picture or badge of its own. */
  leading: IconName | ReactElement;
  label: string;
  hint?: string;
  /** It leaves the app for the browser. */
  external?: boolean;
  onPress(): void;
}

/** A row of a `RowCard` that leads somewhere. */
export function MenuRow({ leading, label, hint, external, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable
      role={external ? 'link' : 'button'}
      aria-label={spoken(label, hint)}
      onPress={() => onPress()}
      className="min-h-[58px] flex-row items-center gap-3 py-2.5"
    >
      {typeof leading === 'string' ? <IconDisc name={leading} /> : leading}
      <RowText label={label} hint={hint} />
      <Icon name={external ? 'external-link' : 'chevron-right'} size={external ? 18 : 20} />
    </Touchable>
  );
}

export function IconDisc({ name }: { name: IconName }): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-soft">
      <Icon name={name} size={18} />
    </View>
  );
}
