import type { IncidentRevision } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { spoken } from '@/utils/joinParts';
import { SectionTitle } from '../common/SectionTitle';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { revisionWords } from './statusWords';

interface IncidentUpdatesProps {
  lineId: string;
  revisions: readonly IncidentRevision[];
}

export function IncidentUpdates({ lineId, revisions }: IncidentUpdatesProps): ReactElement | null {
  const wording = useWording();
  const updates = revisions
    .map((revision, index) => ({
      index,
      time: wording.formats.stamp(revision.at, wording.now),
      changes: revisionWords(revision, revisions[index - 1], lineId, wording),
    }))
    .filter(({ changes }) => changes.length > 0)
    .reverse();
  if (updates.length === 0) return null;

  return (
    <View className="gap-1.5 px-1">
      <SectionTitle title={wording.t('status.updates')} />
      {updates.map(({ index, time, changes }) => (
        <Spoken key={index} label={spoken(time, ...changes)} className="flex-row flex-wrap gap-x-3">
          <Text weight="bold" tabular>
            {time}
          </Text>
          <Text tone="muted" className="min-w-[65%] flex-1">
            {changes.join('\n')}
          </Text>
        </Spoken>
      ))}
    </View>
  );
}
