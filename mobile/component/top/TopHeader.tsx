import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { useAppSelector } from '@/store/hooks';
import { selectUnreadCount } from '@/store/noticesSlice';
import { dotted, spoken } from '@/utils/joinParts';
import { Mark } from '../common/art/Mark';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';

interface TopHeaderProps {
  updatedAt: number | undefined;
  onRefresh(): void;
  onOpenNotices(): void;
}

export function TopHeader({ updatedAt, onRefresh, onOpenNotices }: TopHeaderProps): ReactElement {
  const { t, names, formats, now } = useWording();
  const unread = useAppSelector(selectUnreadCount);
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <Mark />
      <View className="flex-1 pl-0.5">
        <Text role="heading" size="title" weight="bold" capped>
          {t('common.appName')}
        </Text>
        <Text size="secondary" tone="muted" capped>
          {dotted(
            names.catalog.operator.names[names.language],
            updatedAt !== undefined && t('top.updated', { time: formats.stamp(updatedAt, now) }),
          )}
        </Text>
      </View>
      <RoundButton icon="refresh-cw" label={t('common.refresh')} onPress={onRefresh} />
      <RoundButton
        icon="bell"
        label={spoken(t('notifications.notices'), unread > 0 && t('notifications.unread', { unread }))}
        marked={unread > 0}
        onPress={onOpenNotices}
      />
    </View>
  );
}
