import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/component/common/Card';
import { Icon } from '@/component/common/Icon';
import { RowText } from '@/component/common/RowText';
import { SectionTitle } from '@/component/common/SectionTitle';
import { Star } from '@/component/common/Star';
import { Text } from '@/component/common/Text';
import { showToast } from '@/component/common/Toasts';
import { Touchable } from '@/component/common/Touchable';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { frequentRemoved, MAX_FREQUENT, selectFrequent, type FrequentExpress } from '@/store/frequentSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dotted, spoken } from '@/utils/joinParts';

interface FrequentListProps {
  onSearch(saved: FrequentExpress): void;
}

export function FrequentList({ onSearch }: FrequentListProps): ReactElement {
  const { t } = useTranslation();
  const entries = useAppSelector(selectFrequent);
  const firstRun = { label: t('express.frequent.emptyTitle'), hint: t('express.frequent.emptyHint') };
  return (
    <>
      <SectionTitle
        title={t('express.frequent.title')}
        note={t('express.frequent.used', { used: entries.length, limit: MAX_FREQUENT })}
      />
      {entries.length === 0 && (
        <Card
          tone="calm"
          spokenLabel={spoken(firstRun.label, firstRun.hint)}
          className="flex-row items-center gap-3"
        >
          <Star filled={false} />
          <RowText {...firstRun} />
        </Card>
      )}
      {entries.map((saved) => (
        <FrequentRow key={saved.id} saved={saved} onSearch={onSearch} />
      ))}
    </>
  );
}

function FrequentRow({ saved, onSearch }: FrequentListProps & { saved: FrequentExpress }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const names = useNames();
  const trip = names.trip(saved.depStationId, saved.arrStationId);
  const time = useFormats().timeOfDay(saved.time);
  const train = saved.names?.[names.language];

  function remove(): void {
    dispatch(frequentRemoved(saved.id));
    showToast(t('express.frequent.removed'), 'done');
  }

  return (
    <View className="flex-row rounded-card border border-border bg-white">
      <Touchable
        aria-label={t('express.frequent.remove', { train: train ?? trip })}
        onPress={remove}
        className="w-[50px] justify-center pl-4"
      >
        <Star filled />
      </Touchable>
      <Touchable
        aria-label={spoken(t('express.frequent.searchAgain'), trip, time, train)}
        onPress={() => onSearch(saved)}
        className="flex-1 flex-row items-center gap-2 py-3 pr-4"
      >
        <View className="flex-1">
          <Text weight="bold">{trip}</Text>
          <Text size="secondary" tone="muted">
            {dotted(time, train)}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </View>
  );
}
