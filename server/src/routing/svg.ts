type Attributes = Record<string, string | number>;

/** An image can load no font, so these are the systems' own. */
const FONTS = 'Inter, Helvetica Neue, Roboto, Arial, Hiragino Sans, Noto Sans CJK JP, sans-serif';
const SMALLEST_SCALE = 0.75;

/** XML has no way to write most control characters, so they are dropped. */
function escape(text: string): string {
  return text
    .replace(/[\p{Control}\p{Surrogate}\p{Noncharacter_Code_Point}]/gu, '')
    .replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `children` is markup; attribute values are escaped. */
export function element(name: string, attributes: Attributes, children: readonly string[] = []): string {
  const written = Object.entries(attributes).map(([key, value]) => ` ${key}="${escape(String(value))}"`);
  return `<${name}${written.join('')}>${children.join('')}</${name}>`;
}

/** An estimate for bold type, since the font is not known. */
export function textWidth(text: string, size: number): number {
  return [...text].reduce((width, character) => width + (character >= '\u2E80' ? size : size * 0.57), 0);
}

/** Bold text that shrinks, and then is cut short, to stay within `maxWidth`. */
export function label(text: string, size: number, maxWidth: number, attributes: Attributes): string {
  const scale = Math.min(1, Math.max(SMALLEST_SCALE, maxWidth / textWidth(text, size)));
  const fontSize = Math.floor(size * scale * 10) / 10;
  const characters = [...text];
  const fitting = Math.floor((characters.length * maxWidth) / textWidth(text, fontSize));
  const shown = fitting < characters.length ? `${characters.slice(0, fitting - 1).join('')}…` : text;
  return element(
    'text',
    { ...attributes, 'font-family': FONTS, 'font-size': fontSize, 'font-weight': 'bold' },
    [escape(shown)],
  );
}
