import type { JourneyLeg } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { dotted, spoken } from '@/utils/joinParts';
import { Pill } from '../common/Pill';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { isRide, minutesBetween } from './journeyFacts';

interface PlaceRowProps {
  stationId: string;
  /** The leg that ends here, and the one that starts here. */
  before?: JourneyLeg;
  after?: JourneyLeg;
}

/** A station or stop on the timeline, with the wait there. */
export function PlaceRow({ stationId, before, after }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const formats = useFormats();
  const arrival = before && formats.time(before.arrTime);
  const departure = after && (isRide(after) || !before) ? formats.time(after.depTime) : undefined;
  const wait = before && after ? minutesBetween(before.arrTime, after.depTime) : 0;
  const isTight = isRide(after) && after.tightChange;
  const note = dotted(
    names.isBusStop(stationId) && t('common.picker.busStop'),
    wait > 0 && t('planner.wait', { duration: formats.duration(wait) }),
  );

  return (
    <Spoken
      label={spoken(
        names.stationName(stationId),
        arrival && t('planner.arrives', { time: arrival }),
        departure && t('planner.leaves', { time: departure }),
        note,
        isTight && t('planner.tightChange'),
      )}
      className="min-h-touch flex-row flex-wrap content-center items-center gap-x-2 rounded-xl bg-band px-3 py-2"
    >
      <View className="min-w-[72px]">
        {arrival && <Time time={arrival} mark={t('planner.arrivalMark')} isMinor={Boolean(departure)} />}
        {departure && <Time time={departure} mark={t('planner.departureMark')} />}
      </View>
      <View className="max-w-full items-start">
        <Text size="lead" weight="bold" className="max-w-full">
          {names.stationName(stationId)}
        </Text>
        {note ? (
          <Text size="secondary" tone="muted">
            {note}
          </Text>
        ) : null}
        {isTight && (
          <View className="mt-1 max-w-full">
            <TightChangePill />
          </View>
        )}
      </View>
    </Spoken>
  );
}

export function TightChangePill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="warn" icon="fast-forward" label={t('planner.tightChange')} />;
}

function Time({ time, mark, isMinor }: { time: string; mark: string; isMinor?: boolean }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1">
      <Text tabular weight={isMinor ? 'medium' : 'bold'} tone={isMinor ? 'muted' : 'ink'}>
        {time}
      </Text>
      <Text size="caption" tone="muted">
        {mark}
      </Text>
    </View>
  );
}
