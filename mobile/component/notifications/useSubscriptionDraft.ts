import type { QuietHours } from '@noriba/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { saveSubscriptions } from '@/services/actions/subscriptions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOnline } from '@/store/sessionSlice';
import { selectQuietHours, selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { showToast } from '../common/Toasts';

interface SubscriptionDraft {
  lineIds: string[];
  quietHours: QuietHours | null;
  changed: boolean;
  setLine(lineId: string, enabled: boolean): void;
  setQuietHours(hours: QuietHours | null): void;
  save(): void;
}

/** The rider's unsaved toggles, laid over what is saved, so that a change made elsewhere meanwhile is kept. */
export function useSubscriptionDraft(): SubscriptionDraft {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const savedLineIds = useAppSelector(selectSubscribedLineIds);
  const savedHours = useAppSelector(selectQuietHours);
  const [toggles, setToggles] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [quietHours, setQuietHours] = useState(savedHours);
  const lineIds = [...new Set([...savedLineIds, ...toggles.keys()])].filter((id) => toggles.get(id) ?? true);

  return {
    lineIds,
    quietHours,
    setQuietHours,
    changed:
      !shallowEqual(quietHours, savedHours) ||
      [...toggles].some(([id, on]) => on !== savedLineIds.includes(id)),
    setLine: (lineId, enabled) => setToggles((before) => new Map(before).set(lineId, enabled)),
    save() {
      void dispatch(saveSubscriptions({ lineIds, quietHours }));
      showToast(t(online ? 'notifications.saved' : 'notifications.savedOffline'), 'done');
    },
  };
}
