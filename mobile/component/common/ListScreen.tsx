import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Screen, useBottomClearance, usePullToRefresh, type ScreenProps } from './Screen';

/** Points rendered beyond the viewport. Rows are cheap, and a larger buffer avoids blanks in a fast scroll. */
const ROW_DRAW_DISTANCE = 600;

interface ListScreenProps<Item> extends Omit<ScreenProps, 'scroll' | 'scrollRef'> {
  items: readonly Item[];
  /** Separate cards, or the rows of one card. */
  layout: 'cards' | 'rows';
  keyOf(item: Item): string;
  draw(item: Item): ReactElement;
  /** Scrolls with the list, after it. `children` come before it. */
  after?: ReactElement | null;
}

/** A `Screen` that ends in a list of any length. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { header, footer, children, items, layout, keyOf, draw, after } = props;
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(props.onRefresh);

  return (
    <Screen header={header} footer={footer} scroll={false}>
      <FlashList
        data={items}
        drawDistance={layout === 'rows' ? ROW_DRAW_DISTANCE : undefined}
        tabIndex={0}
        keyExtractor={keyOf}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: footer ? spacing.gap : clearance,
        }}
        ListHeaderComponent={
          <View className="gap-gap pt-1">
            {children}
            {/* Earns a gap before the list only if something stands above it. */}
            <View />
          </View>
        }
        ListFooterComponent={after}
        renderItem={({ item, index }) =>
          layout === 'cards' ? (
            <View className="pb-gap">{draw(item)}</View>
          ) : (
            <CardSlice first={index === 0} last={index === items.length - 1}>
              {draw(item)}
            </CardSlice>
          )
        }
      />
    </Screen>
  );
}

/** One row's share of what looks like a `RowCard`. */
function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactElement;
}): ReactElement {
  const top = first ? 'rounded-t-card border-t' : 'rounded-t-none border-t-0';
  const bottom = last ? 'rounded-b-card border-b' : 'rounded-b-none border-b-0';
  return (
    <View className={`border-x border-border px-4 ${top} ${bottom}`}>
      <View className={first ? 'border-t-0' : 'border-t border-border'}>{children}</View>
    </View>
  );
}
