import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/tokens';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const RISE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Full height, for a list that scrolls itself and sets its own gutters. */
  tall?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. Android's back button closes it. */
export function Sheet({ title, subtitle, onClose, children, footer, tall }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A tapped notice can open another screen over this one.
  const onTop = useIsFocused();
  const drop = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 200 })), [drop]);

  return (
    <Modal
      visible={onTop}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end" style={{ paddingTop: insets.top + spacing.gutter }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
          <Animated.View style={[tall ? { flex: 1 } : { flexShrink: 1 }, rising]}>
            <View
              className={`rounded-t-sheet bg-white ${tall ? 'flex-1' : 'shrink'}`}
              style={{ paddingBottom: insets.bottom + (tall ? 0 : spacing.gutter) }}
            >
              <View className="flex-row items-center gap-2 px-gutter pb-2 pt-4">
                <View className="flex-1">
                  <Text role="heading" size="title" weight="bold" capped>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text size="secondary" tone="muted" capped>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
              </View>
              {tall ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                  <View className="gap-gap px-gutter py-1">{children}</View>
                </ScrollView>
              )}
              {footer ? <View className="gap-1 px-gutter pt-3">{footer}</View> : null}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
