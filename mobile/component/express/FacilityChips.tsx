import type { Facility } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/component/common/SectionTitle';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { FacilityIcon } from './FacilityIcon';

interface FacilityChipsProps {
  offered: Facility[];
  chosen: Facility[];
  onChange(chosen: Facility[]): void;
}

export function FacilityChips({ offered, chosen, onChange }: FacilityChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('express.onBoard')} />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {offered.map((facility) => {
          const on = chosen.includes(facility);
          const tone = on ? 'brand' : 'ink';
          return (
            <Touchable
              key={facility}
              role="checkbox"
              aria-checked={on}
              onPress={() =>
                onChange(offered.filter((each) => (each === facility ? !on : chosen.includes(each))))
              }
              className="max-w-full py-1"
            >
              <View
                className={`min-h-9 flex-row items-center gap-1.5 rounded-sheet border px-3 py-1 ${on ? 'border-ink bg-ink' : 'border-border bg-white'}`}
              >
                <FacilityIcon facility={facility} tone={tone} />
                <Text size="secondary" weight="medium" tone={tone} className="shrink">
                  {t(`express.facility.${facility}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
