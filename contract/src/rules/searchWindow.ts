import moment from 'moment';

const DATE = 'YYYY-MM-DD';

/** The last travel dates that can be searched today. All dates are `YYYY-MM-DD`, which sort as text. */
export interface SearchWindow {
  lastStandardDate: string;
  lastPremiumDate: string;
}

export function addDays(date: string, days: number): string {
  return moment.utc(date, DATE).add(days, 'days').format(DATE);
}

/** Clamps to the end of a shorter month. */
function addMonths(date: string, months: number): string {
  return moment.utc(date, DATE).add(months, 'months').format(DATE);
}

export function searchWindow(today: string, windowDays: number): SearchWindow {
  const lastStandardDate = addDays(today, windowDays);
  const monthAhead = addMonths(today, 1);
  return { lastStandardDate, lastPremiumDate: monthAhead > lastStandardDate ? monthAhead : lastStandardDate };
}

export function standardOpensOn(travelDate: string, windowDays: number): string {
  return addDays(travelDate, -windowDays);
}

export function premiumOpensOn(travelDate: string, windowDays: number): string {
  const monthBefore = addMonths(travelDate, -1);
  // 29 to 31 March have no counterpart in February, so they open on 1 March.
  const opens = addMonths(monthBefore, 1) < travelDate ? addDays(monthBefore, 1) : monthBefore;
  const standard = standardOpensOn(travelDate, windowDays);
  return opens < standard ? opens : standard;
}
