import { inEachLanguage, type Language } from '@noriba/contract';
import type { Core } from '../feature';
import { prepareJson, type PreparedJson } from '../http';
import type { Instant } from '../network';
import type { Feeds, FeedSnapshot } from '../realtime';
import { advisoriesAt, nextAdvisoryChange } from './alerts/advisories';
import { readAlerts } from './alerts/readAlerts';

interface View {
  snapshot: FeedSnapshot | null;
  from: Instant;
  until: Instant;
  prepared: Record<Language, PreparedJson>;
}

/** The advisories of the moment, prepared again only when the feed changes or a period begins or ends. */
export function createAdvisoryBoard({ network, clock }: Core, feeds: Feeds): () => View['prepared'] {
  let view: View | undefined;
  return () => {
    const now = clock.now();
    const snapshot = feeds.latest('alerts');
    if (view?.snapshot === snapshot && view.from <= now && now < view.until) return view.prepared;
    const alerts = snapshot ? readAlerts(network, snapshot).alerts : [];
    const prepared = inEachLanguage((language) =>
      prepareJson(advisoriesAt(alerts, now, network.calendar, language)),
    );
    view = { snapshot, from: now, until: nextAdvisoryChange(alerts, now), prepared };
    return prepared;
  };
}
