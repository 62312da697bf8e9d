import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useDeferredValue, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/tokens';

/** The room to leave under a screen's last row. In a tab, the tab bar already clears the home bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.gutter + (inTab ? 0 : insets.bottom);
}

/** The `refreshControl` of a list, spinning until `onRefresh` settles. */
export function usePullToRefresh(
  onRefresh?: () => PromiseLike<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const settle = (): void => setRefreshing(false);
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh().then(settle, settle);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

export interface ScreenProps {
  header: ReactNode;
  children?: ReactNode;
  /** Stays below the content: the screen's main button. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls itself, and sets its own gutters. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Turns on pull to refresh. */
  onRefresh?(): PromiseLike<unknown>;
}

export function Screen({
  header,
  children,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  // The first commit renders only the header, so the content does not delay the navigation transition.
  const isContentDeferred = useDeferredValue(false, true);

  return (
    <View className="flex-1 bg-white" style={{ paddingTop: insets.top }}>
      {header}
      {isContentDeferred ? (
        <View aria-busy className="flex-1" />
      ) : scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View
            className="gap-gap px-gutter pt-1"
            style={{ paddingBottom: footer ? spacing.gap : clearance }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <View className="gap-1 px-gutter pt-2" style={{ paddingBottom: clearance }}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}
