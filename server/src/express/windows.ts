import { premiumOpensOn, searchWindow, standardOpensOn } from '@noriba/contract';
import type { Core } from '../feature';
import { Refusal } from '../http';
import { dateOfDay, dayOfDate, type Day } from '../network';
import { spokenDate } from './dates';

/** How far ahead trains can be searched and watched today. */
export interface Windows {
  isOpen(day: Day, premium: boolean): boolean;
  requireOpen(day: Day, premium: boolean): void;
}

function beyondWindow(travelDate: string, opensOn: string): Refusal {
  const [travel, opens] = [spokenDate(travelDate), spokenDate(opensOn)];
  const year = opensOn.slice(0, 4);
  return new Refusal(422, 'beyondWindow', {
    en: `Trains for ${travel.en} can be searched from ${opens.en} ${year}.`,
    ja: `${travel.ja}の列車は、${year}年${opens.ja}から検索できます。`,
  });
}

export function createWindows({ network, clock }: Pick<Core, 'network' | 'clock'>): Windows {
  const { windowDays } = network.express;
  let lastDays = { today: NaN, standard: NaN, premium: NaN };

  function isOpen(day: Day, premium: boolean): boolean {
    const today = network.calendar.dayAt(clock.now());
    if (today !== lastDays.today) {
      const { lastStandardDate, lastPremiumDate } = searchWindow(dateOfDay(today), windowDays);
      lastDays = { today, standard: dayOfDate(lastStandardDate), premium: dayOfDate(lastPremiumDate) };
    }
    return day <= (premium ? lastDays.premium : lastDays.standard);
  }

  return {
    isOpen,
    requireOpen(day, premium) {
      if (isOpen(day, premium)) return;
      const date = dateOfDay(day);
      throw beyondWindow(date, (premium ? premiumOpensOn : standardOpensOn)(date, windowDays));
    },
  };
}
