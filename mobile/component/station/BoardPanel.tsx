import type { Departure } from '@noriba/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { lineOfDirection } from '@/utils/lineOfDirection';
import { LineBadge } from '../common/LineBadge';
import { Panel } from '../common/Panel';
import { Text } from '../common/Text';
import { DepartureRow } from './DepartureRow';

interface BoardPanelProps {
  direction: string;
  /** The title row, after the line's badge. */
  children: ReactNode;
  departures: readonly Departure[];
  /** A line under the departures, or in their place. */
  note?: string;
}

/** The next trains in one direction. */
export function BoardPanel({ direction, children, departures, note }: BoardPanelProps): ReactElement {
  return (
    <Panel testID="board" className="px-4 pb-1.5 pt-0.5">
      <View className="min-h-touch flex-row items-center gap-2.5">
        <LineBadge lineId={lineOfDirection(direction)} size="small" />
        {children}
      </View>
      {departures.map((departure) => (
        <DepartureRow key={`${departure.trainId} ${departure.time}`} departure={departure} />
      ))}
      {note ? (
        <View className="border-t border-panel-rule py-2.5">
          <Text size="secondary" tone="panel-muted">
            {note}
          </Text>
        </View>
      ) : null}
    </Panel>
  );
}
