import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { useAppSelector } from '@/store/hooks';
import { selectRecentJourneys, type RecentJourney } from '@/store/recentsSlice';
import { Picture } from '../common/art/Picture';
import { RowCard } from '../common/Card';
import { LeadCard } from '../common/LeadCard';
import { MenuRow } from '../common/MenuRow';
import { SectionTitle } from '../common/SectionTitle';

export function RecentSearches({ onPick }: { onPick(journey: RecentJourney): void }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const recent = useAppSelector(selectRecentJourneys);
  if (recent.length === 0) {
    return (
      <LeadCard title={t('planner.hintTitle')} text={t('planner.hint')} picture={<Picture name="map" />} />
    );
  }
  return (
    <>
      <SectionTitle title={t('planner.recent')} />
      <RowCard>
        {recent.map((journey) => (
          <MenuRow
            key={`${journey.from} ${journey.to}`}
            leading="rotate-ccw"
            label={names.trip(journey.from, journey.to)}
            onPress={() => onPick(journey)}
          />
        ))}
      </RowCard>
    </>
  );
}
