import type { DetourQuery, ServiceStatus } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { Picture } from '../common/art/Picture';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { LeadCard } from '../common/LeadCard';
import { LineBadge } from '../common/LineBadge';
import { MenuRow } from '../common/MenuRow';
import { RoutePanel, type Ends } from '../common/pickers/RoutePanel';
import { SectionTitle } from '../common/SectionTitle';

interface DetourFormProps {
  ends: Ends;
  suspended: ServiceStatus[];
  onChange(ends: Ends): void;
  onSearch(query: DetourQuery): void;
}

export function DetourForm({ ends, suspended, onChange, onSearch }: DetourFormProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const sections = suspended.flatMap(({ lineId, fromStationId, toStationId }) => {
    const stationIds = names.line(lineId)?.stationIds ?? [];
    const [from, to] = [fromStationId ?? stationIds[0], toStationId ?? stationIds.at(-1)];
    return from && to ? { lineId, from, to } : [];
  });

  return (
    <>
      <RoutePanel ends={ends} scope="rail" onChange={onChange} />
      <Button
        icon="search"
        label={t('detour.search')}
        disabled={!ends.from || !ends.to}
        onPress={() => ends.from && ends.to && onSearch({ from: ends.from, to: ends.to })}
      />
      {sections.length > 0 && (
        <>
          <SectionTitle title={t('detour.suspendedNow')} />
          <RowCard>
            {sections.map(({ lineId, from, to }) => (
              <MenuRow
                key={lineId}
                leading={<LineBadge lineId={lineId} />}
                label={names.trip(from, to)}
                hint={names.lineName(lineId)}
                onPress={() => onSearch({ from, to })}
              />
            ))}
          </RowCard>
        </>
      )}
      <LeadCard title={t('detour.hintTitle')} text={t('detour.hint')} picture={<Picture name="sign" />} />
    </>
  );
}
