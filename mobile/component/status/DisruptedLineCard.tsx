import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { dotted } from '@/utils/joinParts';
import { Card } from '../common/Card';
import { LineBadge } from '../common/LineBadge';
import { StatePill } from '../common/StatePill';
import { Text } from '../common/Text';
import type { LineProps } from './LineRow';
import { spokenStatus } from './statusWords';

export function DisruptedLineCard({ status, onOpen }: LineProps): ReactElement {
  const wording = useWording();
  const { names, formats, now } = wording;
  return (
    <Card
      tone={status.state === 'delayed' ? 'active' : 'held'}
      spokenLabel={spokenStatus(status, wording)}
      onPress={() => onOpen(status.lineId)}
      className="flex-row items-center gap-3"
    >
      <LineBadge lineId={status.lineId} />
      <View className="flex-1 gap-1">
        <Text weight="bold">{names.lineName(status.lineId)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatePill state={status.state} />
          <Text size="secondary" tone="muted" numberOfLines={3} className="max-w-full">
            {dotted(status.occurredAt && formats.stamp(status.occurredAt, now), status.cause)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
