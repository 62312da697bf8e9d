import type { ReactElement } from 'react';
import { Card } from '@/component/common/Card';
import { Text } from '@/component/common/Text';
import { useWording } from '@/i18n/useWording';
import { useAppSelector } from '@/store/hooks';
import { selectNextWatch, type Watch } from '@/store/watchesSlice';
import { spoken } from '@/utils/joinParts';
import { IconLine } from './IconLine';
import { watchWords } from './watchWords';
import { WatchSummary } from './WatchSummary';

interface NextWatchCardProps {
  onPress(watchId: string): void;
}

/** Top's card for the next watched train. Without one it takes no room. */
export function NextWatchCard({ onPress }: NextWatchCardProps): ReactElement | null {
  const watch = useAppSelector(selectNextWatch);
  return watch ? <NextWatch watch={watch} onPress={onPress} /> : null;
}

function NextWatch({ watch, onPress }: NextWatchCardProps & { watch: Watch }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const words = watchWords(watch, wording);
  return (
    <Card
      tone={words.lost ? 'held' : 'plain'}
      spokenLabel={spoken(t('watches.next'), words.spokenLabel)}
      onPress={() => onPress(watch.id)}
      className="gap-1"
    >
      <Text size="secondary" weight="medium" tone="muted">
        {t('watches.next')}
      </Text>
      <WatchSummary watch={watch} words={words} />
      {words.reminder && <IconLine icon="bell" text={words.reminder} />}
    </Card>
  );
}
