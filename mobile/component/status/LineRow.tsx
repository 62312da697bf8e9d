import type { ServiceStatus } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { LineBadge } from '../common/LineBadge';
import { shownState, StatePill } from '../common/StatePill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { spokenStatus } from './statusWords';

export interface LineProps {
  status: ServiceStatus;
  onOpen(lineId: string): void;
}

export function LineRow({ status, onOpen }: LineProps): ReactElement {
  const wording = useWording();
  return (
    <Touchable
      aria-label={spokenStatus(status, wording)}
      onPress={() => onOpen(status.lineId)}
      className="min-h-[54px] flex-row items-center gap-3 py-2.5"
    >
      <LineBadge lineId={status.lineId} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text weight="medium" className="max-w-full">
          {wording.names.lineName(status.lineId)}
        </Text>
        <StatePill state={shownState(status)} />
      </View>
    </Touchable>
  );
}
