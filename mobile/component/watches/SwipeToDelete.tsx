import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';

interface SwipeToDeleteProps {
  children: ReactNode;
  onDelete(): void;
}

/** A swipe to the left uncovers Delete. It is not spoken, so the card must offer another way. */
export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => (
        <View aria-hidden className="w-[88px]">
          {/* Reaches under the card, to fill in behind its round corners. */}
          <View className="absolute -left-4 bottom-0 right-0 top-0 rounded-r-card bg-stop" />
          <Touchable
            tabIndex={-1}
            onPress={() => onDelete()}
            className="flex-1 items-center justify-center gap-1"
          >
            <Icon name="trash-2" size={22} tone="white" />
            <Text size="secondary" weight="bold" tone="white" capped>
              {t('common.delete')}
            </Text>
          </Touchable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
