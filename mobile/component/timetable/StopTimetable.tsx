import { DAY_KINDS, type Timetable } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useWording } from '@/i18n/useWording';
import { useTimetableQuery } from '@/services/api';
import { spoken } from '@/utils/joinParts';
import { lineOfDirection } from '@/utils/lineOfDirection';
import { toZonedMoment } from '@/utils/toZonedMoment';
import { FieldButton } from '../common/FieldButton';
import { Icon } from '../common/Icon';
import { LineBadge } from '../common/LineBadge';
import { Loaded } from '../common/Loaded';
import { OptionSheet } from '../common/pickers/OptionSheet';
import { Segmented } from '../common/Segmented';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { currentDayKind } from './nextDeparture';
import { TimetableGrid } from './TimetableGrid';

interface StopTimetableProps {
  stop: Pick<Timetable, 'stopId' | 'directions' | 'holidays'>;
  firstDirection: string;
}

export function StopTimetable({
  stop: { stopId, directions, holidays },
  firstDirection,
}: StopTimetableProps): ReactElement {
  const { t, names, formats, now } = useWording();
  const local = toZonedMoment(now, names.catalog.operator);
  const wallTime = { date: formats.dateKey(now), minutes: local.hour() * 60 + local.minute() };
  const [direction, setDirection] = useState(firstDirection);
  const [day, setDay] = useState(() => currentDayKind(holidays, wallTime));
  const [picking, setPicking] = useState(false);
  const query = useTimetableQuery({ stopId, direction, day });
  const towards = t('common.towards', { place: names.towards(direction) });

  return (
    <>
      <FieldButton
        spokenLabel={spoken(
          t('timetable.direction'),
          names.stationName(stopId),
          names.lineName(lineOfDirection(direction)),
          towards,
        )}
        onPress={() => setPicking(true)}
      >
        <LineBadge lineId={lineOfDirection(direction)} size="small" />
        <Text tone="muted" capped className="flex-1">
          <Text weight="bold" capped>
            {names.stationName(stopId)}
          </Text>
          {`  ${towards}`}
        </Text>
        <Icon name="chevron-down" />
      </FieldButton>
      <Segmented
        value={day}
        onChange={setDay}
        options={DAY_KINDS.map((value) => ({ value, label: t(`timetable.${value}`) }))}
      />
      <Loaded query={query} skeleton={<Skeleton count={4} height={64} />}>
        {(timetable) => (
          <TimetableGrid key={`${direction} ${day}`} timetable={timetable} wallTime={wallTime} />
        )}
      </Loaded>
      {picking && (
        <OptionSheet
          title={t('timetable.direction')}
          value={direction}
          options={directions.map((value) => ({
            value,
            label: t('station.boardFor', { place: names.towards(value) }),
            hint: names.lineName(lineOfDirection(value)),
            leading: <LineBadge lineId={lineOfDirection(value)} />,
          }))}
          onPick={setDirection}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
