import type { Language, Localized } from '@noriba/contract';
import type { Network } from '@noriba/server/network';
import { html, type Content, type Html } from '../pages/html';
import { masthead, page } from '../pages/layout';

const STAND_IN: Localized = { en: 'Stand-in', ja: '開発用の代替ページ' };
const EXPLANATION: Localized = {
  en: "This page stands in for the operator's website during development. It sells and issues nothing.",
  ja: 'このページは、開発中に事業者のウェブサイトの代わりに表示されます。販売や発行は行いません。',
};

export function sitePage(network: Network, title: string, language: Language, content: Content): Html {
  return page({ title: `${title} · ${STAND_IN[language]}`, language }, [
    masthead(title, network.operator[language], STAND_IN[language]),
    html`<main class="stack">
      ${content}
      <p class="quiet">${EXPLANATION[language]}</p>
    </main>`,
  ]);
}
