import type { Company } from '../folder';
import type { DaySet } from '../gtfs/types';
import type { Chain } from './chains';

/** Hands out keys so that no two runs share one on a service date. */
export class RunKeys {
  private readonly claims = new Map<string, { company: Company; days: DaySet }>();

  /**
   * On the dates when its key is taken, a chain goes by its first station too, which outlasts a timetable
   * revision as a trip id would not. So it may come back as several, each with its share of the dates.
   */
  claim(company: Company, chain: Chain): Chain[] {
    const wanted = company.prefix + chain.key;
    const pieces: Chain[] = [];
    for (let attempt = 0, days = chain.days; days; attempt++) {
      const suffix = attempt > 1 ? `-${attempt}` : '';
      const key = attempt === 0 ? wanted : `${wanted}@${chain.legs[0].course.stations[0].id}${suffix}`;
      const claim = this.claims.get(key);
      if (!claim) {
        this.claims.set(key, { company, days });
        pieces.push({ ...chain, key, days });
        break;
      }
      const free = claim.company === company ? days & ~claim.days : 0n;
      if (!free) continue;
      pieces.push({ ...chain, key, days: free });
      claim.days |= free;
      days ^= free;
    }
    return pieces;
  }
}
