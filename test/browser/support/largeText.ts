/**
 * Runs in the page. It scales each text's size and line height as a phone's text setting does, now and as
 * the page changes. Icons and drawings keep their size, and text that the app caps grows by 1.3 at most.
 */
export function scaleText(scale: number): void {
  const sheet = new CSSStyleSheet();
  const known = new Set<string>();
  document.adoptedStyleSheets.push(sheet);

  function holdsText(element: HTMLElement): boolean {
    if (element.closest('svg')) return false;
    return (
      element.matches('input, textarea, [dir]') ||
      [...element.childNodes].some((node) => node instanceof Text)
    );
  }

  function scaledStyle(element: HTMLElement): string {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const cap = element.closest('[data-testid="capped-text"]') ? 1.3 : Infinity;
    const factor = /feather|octicons/i.test(fontFamily) ? 1 : Math.min(scale, cap);
    const scaled = (length: string) => (length.endsWith('px') ? `${parseFloat(length) * factor}px` : length);
    return `font-size: ${scaled(fontSize)} !important; line-height: ${scaled(lineHeight)} !important`;
  }

  function apply(): void {
    const texts = [...document.querySelectorAll<HTMLElement>('body *')].filter(holdsText);
    sheet.disabled = true;
    const styles = texts.map(scaledStyle);
    sheet.disabled = false;
    styles.forEach((style, index) => {
      if (!known.has(style)) sheet.insertRule(`[data-scaled="${style}"] { ${style} }`);
      known.add(style);
      texts[index].dataset.scaled = style;
    });
  }

  new MutationObserver(apply).observe(document, {
    childList: true,
    subtree: true,
    attributeFilter: ['class', 'data-testid'],
  });
  apply();
}
