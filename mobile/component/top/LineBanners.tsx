import type { ServiceStatus } from '@noriba/contract';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { useAppSelector } from '@/store/hooks';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { dotted } from '@/utils/joinParts';
import { Card, RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { LineBadge } from '../common/LineBadge';
import { shownState, STATE_LOOKS } from '../common/StatePill';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { groupLines } from '../status/lineOrder';
import { LineRow, type LineProps } from '../status/LineRow';
import { resumptionWords, sectionWords, spokenStatus } from '../status/statusWords';

/** On a day when every line is late, further ones become rows, so that the boards stay within reach. */
const LARGE_BANNERS = 3;

interface LineBannersProps {
  statuses: readonly ServiceStatus[];
  onOpen(lineId: string): void;
}

/** A banner for every line: the disrupted first and large, then the rider's own, then the rest in one row. */
export function LineBanners({ statuses, onOpen }: LineBannersProps): ReactElement {
  const { t } = useWording();
  const { disrupted, mine, others } = groupLines(statuses, useAppSelector(selectSubscribedLineIds));
  const rows = [...disrupted.slice(LARGE_BANNERS), ...mine];
  return (
    <>
      {statuses.some((status) => status.stale) && (
        <Strip icon="help-circle" text={dotted(t('common.state.unavailable'), t('status.unavailableHint'))} />
      )}
      {disrupted.slice(0, LARGE_BANNERS).map((status) => (
        <LargeBanner key={status.lineId} status={status} onOpen={onOpen} />
      ))}
      <RowCard>
        {rows.map((status) => (
          <LineRow key={status.lineId} status={status} onOpen={onOpen} />
        ))}
      </RowCard>
      {others.length > 0 && (
        <View className="-mx-gutter">
          <FlatList
            horizontal
            data={others}
            initialNumToRender={4}
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="pl-gutter pr-2"
            keyExtractor={(status) => status.lineId}
            renderItem={({ item }) => <SmallBanner status={item} onOpen={onOpen} />}
          />
        </View>
      )}
    </>
  );
}

function LargeBanner({ status, onOpen }: LineProps): ReactElement {
  const wording = useWording();
  const delayed = status.state === 'delayed';
  const tone = delayed ? 'warn' : 'bad';
  const resumption = resumptionWords(status.resumeEstimate, wording);
  return (
    <Card
      tone={delayed ? 'active' : 'alarm'}
      spokenLabel={spokenStatus(status, wording)}
      onPress={() => onOpen(status.lineId)}
      className="flex-row items-center gap-3"
    >
      <LineBadge lineId={status.lineId} size="large" />
      <View className="flex-1">
        <Text weight="bold">{wording.names.lineName(status.lineId)}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text size="secondary" weight="bold" tone={tone} className="max-w-full">
            <Icon name={STATE_LOOKS[status.state].icon} size={13} tone={tone} />{' '}
            {wording.t(`common.state.${status.state}`)}
          </Text>
          {resumption ? (
            <Text size="secondary" weight="medium" className="max-w-full">
              {resumption}
            </Text>
          ) : null}
        </View>
        <Text size="secondary" tone="muted" numberOfLines={4}>
          {dotted(sectionWords(status, wording), status.cause)}
        </Text>
      </View>
      <View className="-mx-2">
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

function SmallBanner({ status, onOpen }: LineProps): ReactElement {
  const wording = useWording();
  return (
    <Touchable
      aria-label={spokenStatus(status, wording)}
      onPress={() => onOpen(status.lineId)}
      className="mr-2 min-h-touch flex-row items-center gap-2 rounded-xl border border-border px-3 py-1"
    >
      <LineBadge lineId={status.lineId} size="small" />
      <Text size="secondary" weight="medium">
        {wording.names.lineName(status.lineId)}
      </Text>
      <Icon name={STATE_LOOKS[shownState(status)].icon} size={15} tone={status.stale ? 'muted' : 'good'} />
    </Touchable>
  );
}
