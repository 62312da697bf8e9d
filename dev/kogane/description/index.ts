import { BUS_COMPANIES } from './buses';
import { EXPRESS_SERVICES } from './expresses';
import { KOGANE_LINES } from './lines';
import { PARTNERS } from './partners';
import { COMMUTER_SERVICES } from './services';
import type { CompanyPlan } from './types';

export const KOGANE_RAILWAY: CompanyPlan = {
  id: 'kogane',
  name: { en: 'Kogane Railway', ja: '黄金鉄道' },
  role: 'own',
  routeType: 2,
  lines: KOGANE_LINES,
  // Earlier services have the right of way.
  services: [...EXPRESS_SERVICES, ...COMMUTER_SERVICES],
};

export const OTHER_COMPANIES: CompanyPlan[] = [...PARTNERS, ...BUS_COMPANIES];
