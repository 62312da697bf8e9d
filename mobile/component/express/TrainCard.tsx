import { MINUTE_MS, type ExpressTrain, type SeatState } from '@noriba/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/component/common/Button';
import { Card } from '@/component/common/Card';
import { Pill, type PillLook } from '@/component/common/Pill';
import { Spoken } from '@/component/common/Spoken';
import { Text } from '@/component/common/Text';
import { Tag, TypeTag } from '@/component/common/TypeTag';
import { IconLine, type IconLineProps } from '@/component/watches/IconLine';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { useAppSelector } from '@/store/hooks';
import { selectWatchFor } from '@/store/watchesSlice';
import { colors } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { FacilityIcon } from './FacilityIcon';
import { FrequentStar } from './FrequentStar';

const SEAT_LOOKS: Record<SeatState | 'unknown', PillLook> = {
  available: { tone: 'good', icon: 'circle' },
  few: { tone: 'warn', icon: 'triangle' },
  full: { tone: 'neutral', icon: 'x' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

/** What else a rider should know before buying. */
function useRemarks(train: ExpressTrain, searchDate: string): IconLineProps[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const watched = useAppSelector((state) => selectWatchFor(state, train) !== undefined);
  const delay = train.cancelled ? 0 : (train.delayMin ?? 0);
  const remarks: (IconLineProps | false)[] = [
    formats.dateKey(train.depTime) !== searchDate && {
      icon: 'calendar',
      text: t('express.train.leavesOn', { date: formats.date(train.depTime) }),
    },
    delay > 0 && { icon: 'clock', tone: 'bad', text: t('common.delaySpoken', { count: delay }) },
    train.crossesSuspension &&
      !train.cancelled && { icon: 'alert-triangle', tone: 'bad', text: t('express.train.crossesSuspension') },
    watched && { icon: 'bell', text: t('express.train.watched') },
  ];
  return remarks.filter((remark) => remark !== false);
}

interface TrainCardProps {
  train: ExpressTrain;
  searchDate: string;
  onBuy(train: ExpressTrain): void;
}

export const TrainCard = memo(function TrainCard({ train, searchDate, onBuy }: TrainCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useNames();
  const remarks = useRemarks(train, searchDate);
  const name = train.names[names.language];
  const seats = train.seatState ?? 'unknown';
  const times = { departure: formats.time(train.depTime), arrival: formats.time(train.arrTime) };
  const [from, to] = [train.depTime, train.arrTime].map((time) => Math.floor(Date.parse(time) / MINUTE_MS));
  const duration = formats.duration(to - from);
  const action = train.reservationUrl ? 'buy' : 'watch';
  const restingTone = train.premium ? 'active' : 'plain';

  const label = spoken(
    name,
    train.premium ? t('express.train.premium') : names.typeName(train.type),
    t('express.train.times', times),
    duration,
    train.cancelled
      ? t('common.cancelled')
      : t('express.seatsSpoken', { state: t(`express.seats.${seats}`) }),
    ...train.facilities.map((facility) => t(`express.facility.${facility}`)),
    ...remarks.map(({ text }) => text),
  );

  return (
    <Card testID="express-train" tone={train.cancelled ? 'held' : restingTone} className="gap-2.5">
      <Spoken label={label} className="gap-1.5">
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 pr-8">
          {train.premium ? (
            <Tag label={t('express.train.premium')} ground={colors.ink} color={colors.brand} />
          ) : (
            <TypeTag type={train.type} />
          )}
          <Text weight="bold" className="shrink">
            {name}
          </Text>
        </View>
        <Times {...times} duration={duration} struck={train.cancelled} />
        {remarks.map((remark) => (
          <IconLine key={remark.icon} {...remark} />
        ))}
      </Spoken>
      <FrequentStar train={train} />
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View aria-hidden className="min-w-[50%] flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
          {train.cancelled ? (
            <Pill tone="stop" icon="x-circle" label={t('common.cancelled')} />
          ) : (
            <Pill {...SEAT_LOOKS[seats]} label={t(`express.seats.${seats}`)} />
          )}
          <View className="flex-row gap-1.5">
            {train.facilities.map((facility) => (
              <FacilityIcon key={facility} facility={facility} />
            ))}
          </View>
        </View>
        {!train.cancelled && (
          <Button
            compact
            kind={seats === 'full' ? 'secondary' : 'primary'}
            label={t(`express.train.${action}`)}
            spokenLabel={t(`express.train.${action}Spoken`, { train: name })}
            iconAfter={action === 'buy' ? 'external-link' : undefined}
            onPress={() => onBuy(train)}
          />
        )}
      </View>
    </Card>
  );
});

interface TimesProps {
  departure: string;
  arrival: string;
  duration: string;
  struck: boolean;
}

function Times({ departure, arrival, duration, struck }: TimesProps): ReactElement {
  const time = (text: string): ReactElement => (
    <Text
      size="figure"
      weight="bold"
      tabular
      tone={struck ? 'faint' : 'ink'}
      className={struck ? 'line-through' : 'no-underline'}
    >
      {text}
    </Text>
  );
  // The rules give way first, and with large text the row wraps.
  const rule = (
    <View className="flex-1 items-center">
      <View className="h-0.5 w-4/5 bg-border" />
    </View>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      {time(departure)}
      <View className="grow flex-row items-center px-1">
        {rule}
        <Text size="secondary" tone="muted" className="px-1">
          {duration}
        </Text>
        {rule}
      </View>
      {time(arrival)}
    </View>
  );
}
