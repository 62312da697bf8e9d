const KATAKANA_TO_HIRAGANA = 0x60;

/** Folds the ways in which one station name is typed into one spelling. */
export function searchKey(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // Accents come off Latin letters only: the same marks on kana tell ご from こ.
      .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
      .normalize('NFC')
      .replace(/[ヶゖ]/g, 'け')
      .replace(/[ァ-ヵ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
      .replace(/[\s\-‐–—'’.,/()・]/g, '')
      .replace(/o[ou]+/g, 'o')
      .replace(/uu+/g, 'u')
  );
}
