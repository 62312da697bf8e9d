import { positionAge, type TrainDetail } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import type { ColorName } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { Picture } from '../common/art/Picture';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { LineBadge } from '../common/LineBadge';
import { Panel } from '../common/Panel';
import { Pill } from '../common/Pill';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { TypeTag } from '../common/TypeTag';
import { placeWords, spokenDelay } from './trainWords';

interface Props {
  train: TrainDetail;
}

export function TrainSummary({ train }: Props): ReactElement {
  const { t } = useWording();
  return (
    <>
      <TrainHeading train={train} />
      {train.cancelled ? (
        <Card tone="alarm" className="items-start gap-2">
          <Pill tone="stop" icon="x-circle" label={t('common.cancelled')} />
          <Text>{t('trains.cancelledHint')}</Text>
        </Card>
      ) : (
        <NextStopPanel train={train} />
      )}
      <TrainFacts train={train} />
    </>
  );
}

function TrainHeading({ train }: Props): ReactElement {
  const { t, names } = useWording();
  const boundFor = t('trains.headline', { place: names.stationName(train.destinationId) });
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" size="headline" weight="bold" capped>
            {train.name ?? boundFor}
          </Text>
          {train.name !== null && (
            <Text size="lead" weight="medium" capped>
              {boundFor}
            </Text>
          )}
        </View>
        <Picture name="train" size={52} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <TypeTag type={train.type} className="min-h-6 justify-center" />
        <View className="max-w-full flex-row items-center gap-2">
          <LineBadge lineId={train.lineId} size="small" />
          <Text size="secondary" tone="muted" className="shrink">
            {names.lineName(train.lineId)}
          </Text>
        </View>
      </View>
    </View>
  );
}

function NextStopPanel({ train }: Props): ReactElement {
  const { t, names, formats, now } = useWording();
  const { nextStationId, observedAt } = train;
  const stationId = nextStationId ?? train.destinationId;
  const call = train.calls.find((each) => each.stationId === stationId && !each.passed && !each.cancelled);
  const title = t(nextStationId === null ? 'trains.lastStop' : 'trains.nextStop');
  const time = call && formats.time(call.expectedTime ?? call.time);
  const isFresh = observedAt !== null && positionAge(Date.parse(observedAt), now) === 'fresh';
  const seen =
    observedAt && t(isFresh ? 'trains.seenAt' : 'trains.lastSeen', { time: formats.time(observedAt) });
  const place = placeWords(train, t, names);

  return (
    <Panel>
      <Spoken
        label={spoken(title, names.stationName(stationId), time, place, seen)}
        className="px-4 pb-3 pt-3.5"
      >
        <Text size="secondary" weight="medium" tone="panel-muted">
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2.5">
          <Text size="headline" weight="bold" tone="white" capped className="max-w-full">
            {names.stationName(stationId)}
          </Text>
          <Text size="figure" weight="bold" tone="brand" tabular capped>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2 border-t border-panel-rule pt-2.5">
          <Icon
            name={isFresh ? 'map-pin' : 'help-circle'}
            size={15}
            tone={isFresh ? 'brand' : 'panel-muted'}
          />
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
            <Text size="secondary" tone={isFresh ? 'white' : 'panel-muted'} className="max-w-full">
              {place}
            </Text>
            <Text size="secondary" tone="panel-muted">
              {seen}
            </Text>
          </View>
        </View>
      </Spoken>
    </Panel>
  );
}

function TrainFacts({ train: { trainNo, cars, delayMin, cancelled } }: Props): ReactElement {
  const { t } = useWording();
  const unknown = { value: t('trains.unknown'), tone: 'muted' } as const;
  const known: Omit<FactProps, 'label'> = delayMin
    ? { value: t('common.delay', { minutes: delayMin }), tone: 'bad', said: spokenDelay(delayMin, t) }
    : { value: t('trains.onTime'), tone: 'good' };
  return (
    <View className="flex-row flex-wrap gap-2">
      {trainNo !== null && <Fact label={t('trains.number')} value={trainNo} />}
      <Fact
        label={t('trains.carsLabel')}
        {...(cars === null ? unknown : { value: t('trains.cars', { count: cars }) })}
      />
      {!cancelled && <Fact label={t('trains.delayLabel')} {...(delayMin === null ? unknown : known)} />}
    </View>
  );
}

interface FactProps {
  label: string;
  value: string;
  said?: string;
  tone?: ColorName;
}

function Fact({ label, value, said = value, tone }: FactProps): ReactElement {
  return (
    <Spoken
      label={spoken(label, said)}
      className="min-w-[28%] max-w-full grow rounded-card bg-band px-3 py-2.5"
    >
      <Text size="secondary" tone="muted">
        {label}
      </Text>
      <Text weight="bold" tone={tone}>
        {value}
      </Text>
    </Spoken>
  );
}
