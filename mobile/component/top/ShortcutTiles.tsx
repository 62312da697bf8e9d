import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tileShadow } from '@/theme/tokens';
import type { PictureName } from '../common/art/drawings';
import { Picture } from '../common/art/Picture';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface Shortcut {
  picture: PictureName;
  label: string;
  onPress(): void;
}

export function ShortcutTiles({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-gap">
      {shortcuts.map(({ picture, label, onPress }) => (
        <Touchable
          key={picture}
          aria-label={label}
          onPress={onPress}
          className="grow basis-[45%] items-center gap-2 rounded-card border border-field bg-white px-2 pb-3 pt-4"
          style={{ boxShadow: tileShadow }}
        >
          <Picture name={picture} />
          <Text weight="bold" capped className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
