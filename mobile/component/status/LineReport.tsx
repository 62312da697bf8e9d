import type { Line, ServiceStatus } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { spoken } from '@/utils/joinParts';
import { Animation } from '../common/Animation';
import { Card } from '../common/Card';
import { LineBadge } from '../common/LineBadge';
import { Spoken } from '../common/Spoken';
import { shownState, StatePill } from '../common/StatePill';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { IncidentReport } from './IncidentReport';

interface LineReportProps {
  line: Line;
  status: ServiceStatus;
  /** The incident of the notice that led here, shown after the open ones if it has ended. */
  openedIncidentId?: string;
}

export function LineReport({ line, status, openedIncidentId }: LineReportProps): ReactElement {
  const { t } = useTranslation();
  const name = useNames().lineName(line.id);
  const state = shownState(status);
  const incidentIds = [...new Set([...status.incidentIds, ...(openedIncidentId ? [openedIncidentId] : [])])];

  return (
    <>
      <Spoken label={spoken(name, t(`common.state.${state}`))} className="flex-row items-center gap-3">
        <LineBadge lineId={line.id} size="large" />
        <View className="flex-1 items-start gap-1">
          <Text size="title" weight="bold" className="max-w-full">
            {name}
          </Text>
          <StatePill state={state} />
        </View>
      </Spoken>
      {status.stale && <Strip icon="help-circle" text={t('status.unavailableHint')} />}
      {state === 'normal' && incidentIds.length === 0 && (
        <Card className="items-center gap-1">
          <Animation name="success" size={104} />
          <Text size="lead" weight="bold" className="mb-2 text-center">
            {t('status.normalTitle')}
          </Text>
        </Card>
      )}
      {incidentIds.map((incidentId) => (
        <IncidentReport key={incidentId} incidentId={incidentId} line={line} status={status} />
      ))}
    </>
  );
}
