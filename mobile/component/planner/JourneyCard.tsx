import { LINE_STATES, MINUTE_MS, type Journey } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { dotted, spoken } from '@/utils/joinParts';
import { Pill } from '../common/Pill';
import { StatePill } from '../common/StatePill';
import { Text } from '../common/Text';
import { FoldingCard } from './FoldingCard';
import { isRide, minutesOf, transfersText, type Merit } from './journeyFacts';
import { JourneyStrip } from './JourneyStrip';
import { TightChangePill } from './PlaceRow';
import type { RideActions } from './RideDetails';
import { Timeline } from './Timeline';

interface JourneyCardProps extends RideActions {
  journey: Journey;
  merits: Merit[];
  /** The time searched for. A journey on another date says so. */
  at: string;
  now: number;
  initiallyOpen: boolean;
}

export function JourneyCard({
  journey,
  merits,
  at,
  now,
  initiallyOpen,
  ...actions
}: JourneyCardProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const formats = useFormats();
  const { depTime, arrTime } = journey;
  const rides = journey.legs.filter(isRide);

  const days = [...new Set([depTime, arrTime].map((time) => formats.day(time, now)))].join(' → ');
  const facts = [
    days !== formats.day(at, now) && days,
    formats.duration(minutesOf(journey)),
    transfersText(t, journey),
  ];
  const hasLeft = rides.length > 0 && Date.parse(rides[0].depTime) + MINUTE_MS <= now;
  const isTight = rides.some((ride) => ride.tightChange);
  const states = LINE_STATES.filter((state) => rides.some((ride) => ride.disruption?.state === state));
  const flags = [
    hasLeft && t('planner.departed'),
    ...merits.map((merit) => t(`planner.merit.${merit}`)),
    ...states.map((state) => t(`common.state.${state}`)),
    isTight && t('planner.tightChange'),
  ];

  return (
    <FoldingCard
      testID="journey"
      initiallyOpen={initiallyOpen}
      spokenLabel={spoken(
        t('planner.leaves', { time: formats.time(depTime) }),
        t('planner.arrives', { time: formats.time(arrTime) }),
        ...facts,
        ...rides.map(({ lineId }) => names.lineName(lineId)),
        ...flags,
      )}
      heading={
        <>
          <Text size="headline" weight="bold" tabular>
            {formats.time(depTime)} → {formats.time(arrTime)}
          </Text>
          <Text tone="muted">{dotted(...facts)}</Text>
        </>
      }
      summary={
        <>
          <JourneyStrip journey={journey} />
          {flags.some(Boolean) && (
            <View className="flex-row flex-wrap gap-1.5">
              {hasLeft && <Pill tone="neutral" icon="clock" label={t('planner.departed')} />}
              {merits.map((merit) => (
                <Pill key={merit} tone="good" label={t(`planner.merit.${merit}`)} />
              ))}
              {states.map((state) => (
                <StatePill key={state} state={state} />
              ))}
              {isTight && <TightChangePill />}
            </View>
          )}
        </>
      }
    >
      <Timeline journey={journey} {...actions} />
    </FoldingCard>
  );
}
