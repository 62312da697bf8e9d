import type { Notice, NoticeKind } from '@noriba/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { noticesRead, selectNotices } from '@/store/noticesSlice';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import type { ColorName } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { Icon, type IconName } from '../common/Icon';
import { ListScreen } from '../common/ListScreen';
import { PermissionBanner } from '../common/PermissionBanner';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import type { StackProps } from '../types';
import { openNotice } from './openNotice';

const LOOKS: Record<NoticeKind, { icon: IconName; tone: ColorName; ground: string }> = {
  disruption: { icon: 'alert-triangle', tone: 'bad', ground: 'bg-bad-soft' },
  update: { icon: 'info', tone: 'warn', ground: 'bg-warn-soft' },
  allClear: { icon: 'check', tone: 'good', ground: 'bg-good-soft' },
  cancelled: { icon: 'x-circle', tone: 'bad', ground: 'bg-bad-soft' },
  reinstated: { icon: 'rotate-ccw', tone: 'good', ground: 'bg-good-soft' },
};

export function NoticesScreen({ navigation }: StackProps<'Notices'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const myLineIds = useAppSelector(selectSubscribedLineIds);
  const openSettings = (): void => navigation.navigate('NotificationSettings');
  const newestId = notices.at(0)?.id;

  useEffect(() => {
    dispatch(noticesRead());
  }, [newestId, dispatch]);

  return (
    <ListScreen
      header={
        <Header
          title={t('notifications.notices')}
          onBack={navigation.goBack}
          action={<RoundButton icon="sliders" label={t('notifications.settings')} onPress={openSettings} />}
        />
      }
      layout="cards"
      items={notices}
      keyOf={(notice) => `${notice.id} ${notice.createdAt}`}
      draw={(notice) => (
        <NoticeCard notice={notice} onPress={() => navigation.dispatch(openNotice(notice, myLineIds))} />
      )}
    >
      <PermissionBanner />
      {notices.length === 0 && (
        <EmptyState
          title={t('notifications.noNotices')}
          hint={t('notifications.noNoticesHint')}
          action={
            myLineIds.length === 0 ? { label: t('top.firstRun.action'), onPress: openSettings } : undefined
          }
        />
      )}
    </ListScreen>
  );
}

function NoticeCard({ notice, onPress }: { notice: Notice; onPress(): void }): ReactElement {
  const { formats, now } = useWording();
  const { icon, tone, ground } = LOOKS[notice.kind];
  const received = `${formats.day(notice.createdAt, now)} ${formats.time(notice.createdAt)}`;
  return (
    <Card
      spokenLabel={spoken(notice.title, notice.body, received)}
      onPress={onPress}
      className="flex-row gap-3"
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${ground}`}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="bold">{notice.title}</Text>
        <Text size="secondary" tone="muted">
          {notice.body}
        </Text>
        <Text size="caption" weight="medium" tone="faint" className="mt-0.5">
          {received}
        </Text>
      </View>
    </Card>
  );
}
