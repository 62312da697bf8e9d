import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import type { TabRoutes } from '@/component/types';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Top: 'home',
  Status: 'activity',
  Trains: 'git-commit',
  Express: 'zap',
  More: 'grid',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const current = index === state.index;
        const tone = current ? 'ink' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={current}
            aria-label={t(`common.tab.${name}`)}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <View
              className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${current ? 'bg-brand' : 'bg-white'}`}
            >
              <Icon name={ICONS[name]} tone={tone} />
            </View>
            <Text size="caption" weight={current ? 'bold' : 'medium'} tone={tone} capped>
              {t(`common.tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
