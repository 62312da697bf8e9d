import type { Departure } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording, type Wording } from '@/i18n/useWording';
import { dotted, spoken } from '@/utils/joinParts';
import { CountBadge } from '../common/CountBadge';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { TypeTag } from '../common/TypeTag';

/** Whether and how late it runs: what is shown as a warning, and what is spoken. */
function runningWords(
  { cancelled, suspended, delayMin }: Departure,
  { t }: Wording,
): { warning?: string; said: string } {
  if (cancelled || suspended) {
    const warning = t(cancelled ? 'common.cancelled' : 'station.suspended');
    return { warning, said: warning };
  }
  if (!delayMin) return { said: t(delayMin === null ? 'station.delayUnknown' : 'station.onTime') };
  return {
    warning: t('common.delay', { minutes: delayMin }),
    said: t('common.delaySpoken', { count: delayMin }),
  };
}

export function DepartureRow({ departure }: { departure: Departure }): ReactElement {
  const wording = useWording();
  const { t, names, formats, now } = wording;
  const { time, type, platform, platformChanged, delayMin } = departure;
  const stopped = departure.cancelled || departure.suspended;
  const otherDay = formats.dateKey(time) > formats.dateKey(now) && formats.day(time, now);
  const destination = names.station(departure.destinationId)?.names[names.language] ?? departure.destination;
  const running = runningWords(departure, wording);
  const changed = platformChanged && t('station.platformChanged');
  const warning = dotted(running.warning, changed);
  const aside = otherDay || (delayMin === null && !stopped && t('station.scheduled'));

  return (
    <Spoken
      testID="departure"
      label={spoken(
        otherDay,
        formats.time(time),
        names.typeName(type),
        t('timetable.destination', { place: destination }),
        running.said,
        platform ? t('common.platform', { platform }) : t('station.platformUnknown'),
        changed,
      )}
      className="min-h-10 flex-row items-center gap-2.5 border-t border-panel-rule py-1.5"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <Text
          size="title"
          weight="bold"
          tone={stopped ? 'panel-muted' : 'brand'}
          tabular
          className={departure.cancelled ? 'line-through' : 'no-underline'}
        >
          {formats.time(time)}
        </Text>
        <TypeTag type={type} className="min-w-[60px]" />
        <Text tone={stopped ? 'panel-muted' : 'white'} className="max-w-full grow">
          {destination}
        </Text>
        {aside ? (
          <Text size="caption" tone="panel-muted">
            {aside}
          </Text>
        ) : null}
        {warning ? (
          <Text size="secondary" weight="bold" tone="panel-alert" className="max-w-full">
            {warning}
          </Text>
        ) : null}
      </View>
      {platform ? (
        <CountBadge value={platform} ground={platformChanged ? 'brand' : 'white'} />
      ) : (
        <Text tone="panel-muted" capped className="w-6 text-center">
          –
        </Text>
      )}
    </Spoken>
  );
}
