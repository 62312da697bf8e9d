import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/component/common/Pill';
import { Text } from '@/component/common/Text';
import type { Watch } from '@/store/watchesSlice';
import type { WatchWords } from './watchWords';

/** A watched train's name, state, time and stations. */
export function WatchSummary({ watch, words }: { watch: Watch; words: WatchWords }): ReactElement {
  const tone = watch.state === 'expired' ? 'muted' : 'ink';
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text weight="bold" tone={tone} className="shrink grow">
          {words.train}
        </Text>
        {words.marks.map((mark) => (
          <Pill key={mark.label} {...mark} />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text size="figure" weight="bold" tone={tone} tabular>
          {words.time}
        </Text>
        <Text size="secondary" tone="muted" className="min-w-[60%] flex-1">
          {words.journey}
        </Text>
      </View>
    </View>
  );
}
