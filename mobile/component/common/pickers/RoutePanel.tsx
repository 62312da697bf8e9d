import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { spoken } from '@/utils/joinParts';
import { Panel } from '../Panel';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StationSearch } from './StationSearch';
import type { StationScope } from './useStationRows';

export interface Ends {
  from: string | null;
  to: string | null;
}

interface RoutePanelProps {
  ends: Ends;
  scope: StationScope;
  onChange(ends: Ends): void;
}

/** The charcoal from/to panel, with its swap button and station pickers. The two ends are never the same. */
export function RoutePanel({ ends, scope, onChange }: RoutePanelProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<keyof Ends | null>(null);
  const swapped = { from: ends.to, to: ends.from };

  function pick(end: keyof Ends, stationId: string): void {
    setPicking(null);
    onChange(swapped[end] === stationId ? swapped : { ...ends, [end]: stationId });
  }

  return (
    <>
      <Panel className="flex-row items-center gap-4 py-1 pl-5 pr-4">
        <View className="flex-1">
          <End end="from" stationId={ends.from} onPress={() => setPicking('from')} />
          <View className="h-px bg-panel-rule" />
          <End end="to" stationId={ends.to} onPress={() => setPicking('to')} />
        </View>
        <View className="rotate-90">
          <RoundButton
            icon="repeat"
            ground="brand"
            label={t('common.picker.swap')}
            onPress={() => onChange(swapped)}
          />
        </View>
      </Panel>
      {picking && (
        <Sheet tall title={t(`common.picker.${picking}`)} onClose={() => setPicking(null)}>
          <StationSearch scope={scope} onPick={(stationId) => pick(picking, stationId)} />
        </Sheet>
      )}
    </>
  );
}

interface EndProps {
  end: keyof Ends;
  stationId: string | null;
  onPress(): void;
}

function End({ end, stationId, onPress }: EndProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const label = t(`common.picker.${end}`);
  const value = stationId ? names.stationName(stationId) : t('common.picker.choose');
  return (
    <Touchable aria-label={spoken(label, value)} onPress={onPress} className="py-3.5">
      <Text size="secondary" tone="panel-muted">
        {label}
      </Text>
      <Text size="title" weight={stationId ? 'bold' : 'regular'} tone={stationId ? 'white' : 'panel-muted'}>
        {value}
      </Text>
    </Touchable>
  );
}
