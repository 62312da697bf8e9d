import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The shape of the cards to come, while they load. */
export function Skeleton({ count = 3, height = 84 }: { count?: number; height?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-gap">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row gap-3 rounded-card bg-field p-4" style={{ height }}>
          <View className="h-8 w-8 rounded-[9px] bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-2/3 rounded-full bg-border" />
            <View className="h-2.5 w-2/5 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </View>
  );
}
