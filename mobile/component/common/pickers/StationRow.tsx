import type { Station } from '@noriba/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { dotted, spoken } from '@/utils/joinParts';
import { LineBadge } from '../LineBadge';
import { RowText } from '../RowText';
import { Touchable } from '../Touchable';

const LINES_NAMED = 2;
const BADGES_SHOWN = 3;

interface StationRowProps {
  station: Station;
  onPick(stationId: string): void;
}

/** Its lines tell a station from another of the same name. */
export const StationRow = memo(function StationRow({ station, onPick }: StationRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const isBusStop = names.isBusStop(station.id);
  const unnamed = station.lineIds.length - LINES_NAMED;
  const label = station.names[names.language];
  const hint = dotted(
    isBusStop && t('common.picker.busStop'),
    ...station.lineIds.slice(0, LINES_NAMED).map(names.lineName),
    unnamed > 0 && t('common.picker.moreLines', { lines: unnamed }),
  );
  return (
    <Touchable
      testID="station-match"
      aria-label={spoken(label, hint)}
      onPress={() => onPick(station.id)}
      className="min-h-[58px] flex-row items-center gap-3 border-b border-border py-2"
    >
      <RowText label={label} hint={hint} />
      <View className="flex-row gap-1">
        {!isBusStop &&
          station.lineIds
            .slice(0, BADGES_SHOWN)
            .map((lineId, slot) => <LineBadge key={slot} lineId={lineId} size="small" />)}
      </View>
    </Touchable>
  );
});
