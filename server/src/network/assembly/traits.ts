import { inEachLanguage } from '@noriba/contract';
import { entryOf } from '../collections';
import { colorFor } from '../lines/labels';
import type { OperatorSettings } from '../operatorSchema';
import { operatorMistake, quoted } from '../problems';
import type { ExpressService, Formation } from '../types';
import type { CompanyRoute, Course } from './courses';
import { checkUnique, resolverOf, type Resolve } from './references';
import { BUILT_IN_TYPES, feedTypeFinder, LIMITED_EXPRESS, markOf, type ServiceKind } from './serviceTypes';

type ExpressSetting = Pick<
  OperatorSettings['express']['services'][number],
  'name' | 'premium' | 'special' | 'numberBase'
>;

/** What kind of train runs a course. */
export interface Traits {
  type: string;
  formation: Formation | null;
  express: ExpressSetting | null;
}

export interface TraitTable {
  traitsOf(course: Course): Traits;
  /** The built-in ones, the operator's, and those that `traitsOf` has found in the feeds. */
  serviceTypes(): ServiceKind[];
  formationById: Map<string, Formation>;
}

export function expressServiceOf(
  { name, premium, special, numberBase }: ExpressSetting,
  number: string | null,
): ExpressService {
  const digits = Number(/\d+/.exec(number ?? '')?.[0]);
  const shown = numberBase > 0 && digits > numberBase ? digits - numberBase : number;
  const names = inEachLanguage((language) => (shown ? `${name[language]} ${shown}` : name[language]));
  return { names, premium, special };
}

function byRoute<T extends { routes: string[] }>(
  entries: readonly T[],
  path: string,
  resolveRoute: Resolve<CompanyRoute>,
): Map<CompanyRoute, T> {
  const found = new Map<CompanyRoute, T>();
  entries.forEach((entry, index) =>
    entry.routes.forEach((id, at) => {
      const place = `${path}[${index}].routes[${at}]`;
      const route = resolveRoute(id, place);
      const other = entryOf(found, route, () => entry);
      if (other !== entry) {
        throw operatorMistake(
          place,
          `${quoted(id)} is also in ${path}[${entries.indexOf(other)}]; expected it in one`,
        );
      }
    }),
  );
  return found;
}

function operatorTypes(settings: OperatorSettings['serviceTypes']): Map<string, ServiceKind> {
  checkUnique(
    settings.map(({ id }) => id),
    (index) => `serviceTypes[${index}].id`,
  );
  const types = new Map(BUILT_IN_TYPES.map((type) => [type.id, type]));
  settings.forEach(({ id, name, short, color }, index) => {
    const builtIn = types.get(id);
    const names = name ?? builtIn?.names;
    if (!names) {
      const ids = BUILT_IN_TYPES.map((type) => type.id).join(', ');
      throw operatorMistake(
        `serviceTypes[${index}].name`,
        `expected a name, since ${quoted(id)} is none of ${ids}`,
      );
    }
    const mark = short ?? builtIn?.short ?? markOf(names);
    types.set(id, { id, names, short: mark, color: color?.toUpperCase() ?? builtIn?.color ?? colorFor(id) });
  });
  return types;
}

export function buildTraitTable(
  { serviceTypes, formations, express: { services } }: OperatorSettings,
  routes: readonly CompanyRoute[],
  resolveRoute: Resolve<CompanyRoute>,
): TraitTable {
  checkUnique(
    formations.map(({ id }) => id),
    (index) => `formations[${index}].id`,
  );
  const formationById = new Map<string, Formation>(
    formations.map(({ id, cars, facilities }) => [id, { id, cars, facilities: [...new Set(facilities)] }]),
  );
  const resolveFormation = resolverOf('formation', formationById);
  for (const [path, entries] of Object.entries({ serviceTypes, 'express.services': services })) {
    entries.forEach(
      ({ formation }, index) => formation && resolveFormation(formation, `${path}[${index}].formation`),
    );
  }

  const types = operatorTypes(serviceTypes);
  const typeByRoute = byRoute(serviceTypes, 'serviceTypes', resolveRoute);
  const formationByRoute = byRoute(formations, 'formations', resolveRoute);
  const serviceByRoute = byRoute(services, 'express.services', resolveRoute);
  const feedTypeOf = feedTypeFinder(routes);

  function typeOf(course: Course): string {
    const given =
      typeByRoute.get(course.owner) ?? (serviceByRoute.has(course.owner) ? LIMITED_EXPRESS : null);
    if (given) return given.id;
    const type = feedTypeOf(course);
    return entryOf(types, type.id, () => type).id;
  }

  function traitsOf(course: Course): Traits {
    const { owner } = course;
    const type = typeOf(course);
    const service = serviceByRoute.get(owner);
    const typeSetting =
      owner.company.role === 'own' ? serviceTypes.find(({ id }) => id === type) : typeByRoute.get(owner);
    const formationId = formationByRoute.get(owner)?.id ?? service?.formation ?? typeSetting?.formation;
    const isUnlistedExpress = type === LIMITED_EXPRESS.id && owner.company.role === 'own';
    const unlisted = { name: owner.route.names, premium: false, special: false, numberBase: 0 };
    return {
      type,
      formation: formationId ? formationById.get(formationId)! : null,
      express: service ?? (isUnlistedExpress ? unlisted : null),
    };
  }

  return { traitsOf, serviceTypes: () => [...types.values()], formationById };
}
