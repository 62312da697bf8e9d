import type { Line, ServiceStatus } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { spoken } from '@/utils/joinParts';
import { FieldButton } from '../common/FieldButton';
import { Icon } from '../common/Icon';
import { LineBadge } from '../common/LineBadge';
import { OptionSheet } from '../common/pickers/OptionSheet';
import { StatePill, type ShownState } from '../common/StatePill';
import { Text } from '../common/Text';

interface LinePickerProps {
  lines: readonly Line[];
  lineId: string;
  statuses: readonly ServiceStatus[];
  onPick(lineId: string): void;
}

export function LinePicker({ lines, lineId, statuses, onPick }: LinePickerProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [picking, setPicking] = useState(false);
  const disruptionOf = (id: string): ShownState | undefined =>
    statuses.find((status) => status.lineId === id && status.state !== 'normal')?.state;
  const inWords = (state: ShownState | undefined): string | undefined => state && t(`common.state.${state}`);
  const disruption = disruptionOf(lineId);

  return (
    <>
      <FieldButton
        spokenLabel={spoken(t('trains.line'), names.lineName(lineId), inWords(disruption))}
        onPress={() => setPicking(true)}
      >
        <LineBadge lineId={lineId} size="small" />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text weight="bold" capped className="max-w-full">
            {names.lineName(lineId)}
          </Text>
          {disruption && <StatePill state={disruption} />}
        </View>
        <Icon name="chevron-down" />
      </FieldButton>
      {picking && (
        <OptionSheet
          title={t('trains.chooseLine')}
          options={lines.map(({ id }) => ({
            value: id,
            label: names.lineName(id),
            hint: inWords(disruptionOf(id)),
            leading: <LineBadge lineId={id} />,
          }))}
          value={lineId}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
