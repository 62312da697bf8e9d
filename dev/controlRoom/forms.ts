import { html, type Content, type Html } from '../pages/html';

export type Option = readonly [value: string | number, label: string];

/** A form that posts in the background, and shows the outcome at the foot of the page. */
export function actionForm(
  action: string,
  {
    values = {},
    layout = 'stack',
    on = 'submit',
  }: { values?: object; layout?: string; on?: 'submit' | 'change' },
  content: Content,
): Html {
  return html`<form
    class="${layout}"
    hx-post="/control/${action}"
    hx-trigger="${on}"
    hx-target="#outcome"
    hx-vals="${JSON.stringify(values)}"
  >
    ${content}
  </form>`;
}

export function select(label: string, name: string, options: readonly Option[], chosen?: Option[0]): Html {
  const items = options.map(
    ([value, text]) => html`<option value="${value}" ${value === chosen && 'selected'}>${text}</option>`,
  );
  return html`<label class="field"
    ><span class="quiet">${label}</span>
    <select name="${name}">
      ${items}
    </select></label
  >`;
}

export function choice(
  type: 'radio' | 'checkbox',
  name: string,
  [value, text]: Option,
  checked: boolean,
): Html {
  return html`<label class="choice ${type === 'checkbox' && 'chip'}">
    <input type="${type}" name="${name}" value="${value}" ${checked && 'checked'} />${text}
  </label>`;
}

export function caption(text: string): Html {
  return html`<h2 class="caption">${text}</h2>`;
}

export function orHint(items: Html[], hint: string): Content {
  return items.length > 0 ? items : html`<p class="empty">${hint}</p>`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
