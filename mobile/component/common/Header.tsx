import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  onBack?(): void;
  /** One `RoundButton`. */
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-gutter py-2">
      <View className="w-touch">
        {onBack && <RoundButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      </View>
      <Text role="heading" size="title" weight="bold" capped className="flex-1 text-center">
        {title}
      </Text>
      <View className="w-touch">{action}</View>
    </View>
  );
}
