import type { LineState } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillLook } from './Pill';

export type ShownState = LineState | 'unavailable';

export const STATE_LOOKS: Record<ShownState, Required<PillLook>> = {
  normal: { tone: 'good', icon: 'check' },
  delayed: { tone: 'warn', icon: 'clock' },
  partial: { tone: 'bad', icon: 'alert-triangle' },
  suspended: { tone: 'stop', icon: 'x-circle' },
  unavailable: { tone: 'neutral', icon: 'help-circle' },
};

/** A stale feed can't vouch for "normal", but a known disruption stands. */
export function shownState(status: { state: LineState; stale: boolean } | undefined): ShownState {
  return !status || (status.stale && status.state === 'normal') ? 'unavailable' : status.state;
}

export function StatePill({ state }: { state: ShownState }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...STATE_LOOKS[state]} label={t(`common.state.${state}`)} />;
}
