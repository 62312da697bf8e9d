import type { Incident } from '@noriba/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { spoken } from '@/utils/joinParts';
import { RowCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';

export function IncidentFacts({ incident }: { incident: Incident }): ReactElement {
  const { t, names, formats } = useWording();
  const { cause, occurredAt, endedAt, altTransport } = incident;
  const substitutes = incident.altLines.map(names.lineName);
  return (
    <RowCard>
      {cause ? <Fact label={t('status.cause')} value={cause} /> : null}
      <Fact label={t('status.occurred')} value={formats.dateTime(occurredAt)} />
      {endedAt ? <Fact label={t('status.endedAt')} value={formats.dateTime(endedAt)} /> : null}
      {!endedAt && !altTransport && <Fact label={t('status.altTransport')} value={t('status.altNone')} />}
      {!endedAt && altTransport && (
        <Fact label={t('status.altTransport')} value={spoken(t('status.altInEffect'), ...substitutes)}>
          <Pill tone="good" icon="check" label={t('status.altInEffect')} />
          <View className="mt-1 w-full flex-row flex-wrap gap-2">
            {substitutes.map((name, index) => (
              <View key={index} className="max-w-full rounded-panel border border-border px-3.5 py-2">
                <Text size="secondary" weight="medium">
                  {name}
                </Text>
              </View>
            ))}
          </View>
        </Fact>
      )}
    </RowCard>
  );
}

/** A feed's cause can be a whole paragraph, which would shout in bold. */
const SHORT_VALUE = 40;

function Fact({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Spoken
      label={spoken(label, value)}
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-3"
    >
      <Text tone="muted" className="max-w-full">
        {label}
      </Text>
      {children ?? (
        <Text weight={value.length > SHORT_VALUE ? 'regular' : 'bold'} className="max-w-full">
          {value}
        </Text>
      )}
    </Spoken>
  );
}
