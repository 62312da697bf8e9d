import type { Localized } from '@noriba/contract';
import type { Calendar } from '../../network';
import type { NoticeText } from '../../notices';
import type { Call } from '../../operations';
import { spokenDate } from '../dates';

export function watchNoticeText(
  calendar: Calendar,
  kind: 'cancelled' | 'reinstated',
  train: Localized,
  boarding: Call,
  alighting: Call,
): NoticeText {
  const [calendarDate, clockTime] = calendar.format(boarding.departure).split('T');
  const [date, time] = [spokenDate(calendarDate), clockTime.slice(0, 5).replace(/^0/, '')];
  const [from, to] = [boarding.station.names, alighting.station.names];
  const ride = {
    en: `The ${time} from ${from.en} to ${to.en} on ${date.en}`,
    ja: `${date.ja}${time}発（${from.ja}→${to.ja}）`,
  };

  if (kind === 'reinstated') {
    return {
      en: { title: `${train.en} is reinstated`, body: `${ride.en} will run after all.` },
      ja: { title: `${train.ja} 運転のお知らせ`, body: `${ride.ja}は、運休を取りやめて運転します。` },
    };
  }
  return {
    en: { title: `${train.en} is cancelled`, body: `${ride.en} will not run. Please choose another train.` },
    ja: {
      title: `${train.ja} 運休のお知らせ`,
      body: `${ride.ja}は運休となりました。ほかの列車をご検討ください。`,
    },
  };
}
