import type { Company } from '../folder';
import type { DaySet } from '../gtfs/types';
import type { Chain } from './chains';

/** Hands out keys so that no two runs share one on a service date. */
export class RunKeys {
  private readonly claims = new Map<string, { company: Company; days: DaySet }>();

  /**
   * On the dates when its key is taken, a chain goes by its first station too, which outlasts a timetable
   * revision as a trip id would not. So it may get several keys, each with its share of the dates.
   */
  claim(company: Company, { key: wanted, days: dates, legs }: Chain): { key: string; days: DaySet }[] {
    const shares: { key: string; days: DaySet }[] = [];
    for (let attempt = 0, days = dates; days; attempt++) {
      const origin = attempt > 0 ? `@${legs[0].course.stations[0].id}` : '';
      const key = company.prefix + wanted + origin + (attempt > 1 ? `-${attempt}` : '');
      const claim = this.claims.get(key);
      if (!claim) {
        this.claims.set(key, { company, days });
        shares.push({ key, days });
        break;
      }
      const free = claim.company === company ? days & ~claim.days : 0n;
      if (!free) continue;
      shares.push({ key, days: free });
      claim.days |= free;
      days ^= free;
    }
    return shares;
  }
}
