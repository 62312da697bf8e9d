import { createRequire } from 'node:module';
import type { Language } from '@noriba/contract';
import { expect, type Page } from '@playwright/test';
import type { en } from '../../../mobile/i18n/translations/en';
import type { TestStack } from '../support';

/** The app's files are CommonJS to Node, so they are required. */
export function wordsIn(language: Language): typeof en {
  return createRequire(import.meta.url)(`../../../mobile/i18n/translations/${language}/index.ts`)[language];
}

function startingWith(label: string): RegExp {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|、|$)`);
}

/** Works the app by its labels, in either language. */
export function riderOf(page: Page, { network }: TestStack, language: Language) {
  const words = wordsIn(language);
  const control = (role: Parameters<Page['getByRole']>[0], label: string) =>
    page.getByRole(role, { name: startingWith(label) }).first();
  const station = (id: string) => network.stationById.get(id)!.names[language];
  const tap = (label: string) => control('button', label).click();

  async function findStation(id: string) {
    await page.getByRole('searchbox').fill(station(id));
    await page
      .getByRole('button', { name: startingWith(station(id)) })
      .and(page.getByTestId('station-match'))
      .first()
      .click();
  }

  return {
    words,
    control,
    station,
    tap,
    line: (id: string) => network.lineById.get(id)!.names[language],
    tab: (name: keyof typeof words.common.tab) => control('tab', words.common.tab[name]).click(),
    back: () => tap(words.common.back),
    type: (id: string) => network.serviceTypes.find((type) => type.id === id)!.names[language],
    train: (trainNo: string) => network.runsByKey.get(trainNo)![0].express!.names[language],
    findStation,
    async chooseEnds(from: string, to: string) {
      await tap(words.common.picker.from);
      await findStation(from);
      await tap(words.common.picker.to);
      await findStation(to);
    },
    /** Resolves once the screen has what it was loading. */
    async settled() {
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar').or(page.locator('[aria-busy="true"]'))).toHaveCount(0);
    },
  };
}

export type Rider = ReturnType<typeof riderOf>;
