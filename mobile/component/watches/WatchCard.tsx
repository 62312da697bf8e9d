import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/component/common/Button';
import { Card } from '@/component/common/Card';
import { Spoken } from '@/component/common/Spoken';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { useWording } from '@/i18n/useWording';
import type { Watch } from '@/store/watchesSlice';
import { IconLine } from './IconLine';
import { watchWords } from './watchWords';
import { WatchSummary } from './WatchSummary';

interface WatchCardProps {
  watch: Watch;
  /** The one that the rider came for, from a notice or from Top. */
  highlighted: boolean;
  onEdit(): void;
  onDelete(): void;
  onFindAnother(): void;
}

export function WatchCard({
  watch,
  highlighted,
  onEdit,
  onDelete,
  onFindAnother,
}: WatchCardProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const words = watchWords(watch, wording);
  const cancelled = watch.state === 'cancelled';
  const expired = watch.state === 'expired';
  const action = expired ? 'delete' : 'edit';
  const restingTone = highlighted ? 'active' : 'plain';

  return (
    <Card tone={words.lost ? 'held' : restingTone} className="gap-2">
      <Spoken label={words.spokenLabel}>
        <WatchSummary watch={watch} words={words} />
      </Spoken>
      {words.lost && (
        <Button compact label={t('watches.findAnother')} onPress={onFindAnother} className="mb-1" />
      )}
      <View className="flex-row items-center gap-2">
        <View aria-hidden className="flex-1 gap-1">
          {!expired && !cancelled && (
            <IconLine
              icon={words.reminder ? 'bell' : 'bell-off'}
              text={words.reminder ?? t('watches.reminder.none')}
            />
          )}
          {!expired && (
            <IconLine
              icon={watch.cancelNotice ? 'check-circle' : 'slash'}
              text={t(`watches.cancelNotice.${watch.cancelNotice ? 'on' : 'off'}`)}
            />
          )}
        </View>
        <Touchable
          aria-label={t(`watches.${action}Spoken`, { train: words.train })}
          onPress={() => (expired ? onDelete() : onEdit())}
          className="-my-3 min-h-touch min-w-touch items-end justify-center self-end"
        >
          <Text weight="bold">{t(`common.${action}`)}</Text>
        </Touchable>
      </View>
    </Card>
  );
}
