import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import manifest from '@/app.json';
import { useNames } from '@/i18n/useNames';
import { deleteMyData } from '@/services/actions/device';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOnline } from '@/store/sessionSlice';
import { Mark } from '../common/art/Mark';
import { Button } from '../common/Button';
import { Card, RowCard } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Header } from '../common/Header';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { showToast } from '../common/Toasts';
import type { StackProps } from '../types';

const TOPICS = [
  { topic: 'privacy', icon: 'shield' },
  { topic: 'charges', icon: 'smartphone' },
  { topic: 'accuracy', icon: 'clock' },
] as const;

export function AboutScreen({ navigation }: StackProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { catalog, language } = useNames();
  const online = useAppSelector(selectOnline);
  const [asking, setAsking] = useState(false);

  function erase(): void {
    setAsking(false);
    void dispatch(deleteMyData());
    showToast(t(online ? 'more.deleted' : 'more.deletedOffline'), 'done');
  }

  return (
    <Screen header={<Header title={t('more.about')} onBack={navigation.goBack} />}>
      <Card tone="lead" className="items-center">
        <View className="py-2">
          <Mark size={72} />
        </View>
        <Text size="headline" weight="bold">
          {t('common.appName')}
        </Text>
        <Text className="text-center">
          {t('more.tagline', { operator: catalog.operator.names[language] })}
        </Text>
        <Text size="secondary" tone="muted" className="py-1">
          {t('more.version', { version: manifest.expo.version })}
        </Text>
      </Card>
      <RowCard>
        {TOPICS.map(({ topic, icon }) => (
          <View key={topic} className="gap-1 py-3.5">
            <View className="flex-row items-center gap-2">
              <Icon name={icon} size={17} />
              <Text role="heading" weight="bold" className="flex-1">
                {t(`more.${topic}Title`)}
              </Text>
            </View>
            <Text size="secondary" tone="muted">
              {t(`more.${topic}`)}
            </Text>
          </View>
        ))}
      </RowCard>
      <Button kind="secondary" icon="trash-2" label={t('more.deleteData')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('more.deleteTitle')}
          text={t('more.deleteText')}
          confirm={{ label: t('common.delete'), kind: 'danger', onPress: erase }}
          decline={{ label: t('common.cancel'), onPress: () => setAsking(false) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
