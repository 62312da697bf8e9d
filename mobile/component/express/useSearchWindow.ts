import { searchWindow } from '@noriba/contract';
import { useNames } from '@/i18n/useNames';

/** The last date on which all trains can be searched, and the last on which any can. */
export function useSearchWindow(today: string): { lastStandardDate: string; lastDate: string } {
  const { express } = useNames().catalog;
  const { lastStandardDate, lastPremiumDate } = searchWindow(today, express.windowDays);
  return { lastStandardDate, lastDate: express.hasPremium ? lastPremiumDate : lastStandardDate };
}
