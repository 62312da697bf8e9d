import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { openNotice } from '@/component/notifications/openNotice';
import type { StackRoutes } from '@/component/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { openHandled, selectPendingOpen } from '@/store/sessionSlice';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';

/** Takes a tapped notice to its screen, once. The store holds the tap until this is mounted. */
export function OpenedNoticeRouter({
  navigation,
}: {
  navigation: NavigationContainerRef<StackRoutes>;
}): null {
  const dispatch = useAppDispatch();
  const opened = useAppSelector(selectPendingOpen);
  const myLineIds = useAppSelector(selectSubscribedLineIds);

  useEffect(() => {
    if (!opened) return;
    dispatch(openHandled());
    navigation.dispatch(openNotice(opened, myLineIds));
  }, [opened, myLineIds, navigation, dispatch]);

  return null;
}
