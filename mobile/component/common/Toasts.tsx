import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Clears the tab bar, or a screen's main button. */
const LIFT = 84;

const config: ToastConfig = {
  message: ({ text1, isVisible, props }: ToastConfigParams<{ icon: IconName }>) =>
    isVisible && (
      <View
        role="status"
        testID="toast"
        className="mx-gutter max-w-[92%] flex-row items-center gap-2.5 rounded-card border border-panel-muted bg-ink px-4 py-3"
      >
        <Icon name={props.icon} size={18} tone="brand" />
        <Text tone="white" weight="medium" className="shrink">
          {text1}
        </Text>
      </View>
    ),
};

export function showToast(message: string, kind: 'done' | 'problem' = 'problem'): void {
  Toast.show({ text1: message, props: { icon: kind === 'done' ? 'check-circle' : 'alert-circle' } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={config} type="message" position="bottom" bottomOffset={insets.bottom + LIFT} />;
}
