import type { TrainCall, TrainDetail } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { colors } from '@/theme/tokens';
import { dotted, spoken } from '@/utils/joinParts';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Track, type Rail } from './Track';

interface TrainStopsProps {
  train: TrainDetail;
  onOpenStation(stationId: string): void;
}

/** The stops still to come, with the earlier ones a tap away. */
export function TrainStops({ train, onOpenStation }: TrainStopsProps): ReactElement {
  const { t } = useTranslation();
  const color = useNames().serviceType(train.type)?.color ?? colors.faint;
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { calls } = train;
  const earlier = Math.max(
    0,
    calls.findIndex(({ passed }) => !passed),
  );
  const next = calls.findIndex(({ stationId, passed }) => !passed && stationId === train.nextStationId);
  const served = calls.flatMap(({ cancelled }, index) => (cancelled ? [] : [index]));

  function railInto(index: number): Rail {
    if (index === 0 || index === calls.length) return null;
    if (!(index > served[0] && index <= served[served.length - 1])) return 'closed';
    return { color: calls[index].passed ? colors.border : color };
  }

  return (
    <>
      <SectionTitle
        title={t('trains.stops')}
        action={
          earlier > 0
            ? {
                label: t(showsEarlier ? 'trains.hideEarlier' : 'trains.showEarlier'),
                onPress: () => setShowsEarlier(!showsEarlier),
              }
            : undefined
        }
      />
      <View className="overflow-hidden rounded-card border border-border">
        {calls.map(
          (call, index) =>
            (showsEarlier || index >= earlier) && (
              <StopRow key={index} call={call} isNext={index === next} onOpen={onOpenStation}>
                <Track
                  above={railInto(index)}
                  below={railInto(index + 1)}
                  station={
                    index === next
                      ? { color: colors.ink, fill: colors.brand }
                      : { color: call.passed || call.cancelled ? colors.dash : color }
                  }
                />
              </StopRow>
            ),
        )}
      </View>
    </>
  );
}

interface StopRowProps {
  call: TrainCall;
  isNext: boolean;
  children: ReactElement;
  onOpen(stationId: string): void;
}

function StopRow({ call, isNext, children, onOpen }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const name = useNames().stationName(call.stationId);
  const { cancelled, passed, platform, platformChanged } = call;
  const time = formats.time(call.time);
  const expected = formats.time(call.expectedTime ?? call.time);
  const isRetimed = expected !== time;
  const isLate = call.expectedTime !== null && Date.parse(call.expectedTime) > Date.parse(call.time);
  const notes = cancelled
    ? [t('trains.notStopping')]
    : [
        passed && t('trains.departed'),
        platform && t('common.platform', { platform }),
        platformChanged && t('trains.platformChanged'),
      ];
  const isSpent = cancelled || passed;

  return (
    <Touchable
      testID="train-stop"
      aria-label={spoken(
        name,
        t('trains.timetableTime', { time }),
        isRetimed && t('trains.expectedTime', { time: expected }),
        ...notes,
      )}
      onPress={() => onOpen(call.stationId)}
      className={`min-h-14 flex-row gap-2 pl-2.5 pr-4 ${isNext ? 'bg-wash' : 'bg-white'}`}
    >
      {children}
      <View className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2">
        <View className="max-w-full">
          <Text weight={isSpent ? 'regular' : 'bold'} tone={isSpent ? 'muted' : 'ink'}>
            {name}
          </Text>
          {notes.some(Boolean) && (
            <Text size="secondary" tone={cancelled || platformChanged ? 'bad' : 'muted'}>
              {dotted(...notes)}
            </Text>
          )}
        </View>
        <View className="flex-row items-baseline gap-2">
          {(isRetimed || cancelled) && (
            <Text size="secondary" tone="muted" tabular className="line-through">
              {time}
            </Text>
          )}
          {!cancelled && (
            <Text
              size="lead"
              weight={passed ? 'regular' : 'bold'}
              tone={passed ? 'muted' : isRetimed && isLate ? 'bad' : 'ink'}
              tabular
            >
              {expected}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
