import type { LineState, Language, Localized } from '@noriba/contract';
import type { Line } from '@noriba/server/network';
import { html, type Html } from './html';

export const STATE_NAMES: Record<LineState, Localized> = {
  normal: { en: 'Normal', ja: '平常運転' },
  delayed: { en: 'Delayed', ja: '遅延' },
  partial: { en: 'Partly suspended', ja: '一部運転見合わせ' },
  suspended: { en: 'Suspended', ja: '運転見合わせ' },
};

const STATE_TONES: Record<LineState, string> = {
  normal: 'good',
  delayed: 'warn',
  partial: 'bad',
  suspended: 'stop',
};

export function lineBadge({ code, color }: Line): Html {
  return html`<span class="badge" aria-hidden="true" style="--line: ${color}">${code}</span>`;
}

export function statePill(state: LineState, language: Language = 'en'): Html {
  return html`<span class="pill ${STATE_TONES[state]}">${STATE_NAMES[state][language]}</span>`;
}
