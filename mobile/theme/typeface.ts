import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_500Medium } from '@expo-google-fonts/m-plus-1p/500Medium';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import Feather from '@expo/vector-icons/Feather';
import Octicons from '@expo/vector-icons/Octicons';
import type { Language } from '@noriba/contract';
import { loadAsync, type FontSource } from 'expo-font';
import { createContext, useEffect, useState } from 'react';

export type Weight = 'regular' | 'medium' | 'bold';

/** A family for each weight, because a phone can't pick a loaded font's weight by `fontWeight`. */
type Typeface = Record<Weight, string>;

const TYPEFACES: Record<Language, Typeface> = {
  en: { regular: 'Inter_400Regular', medium: 'Inter_500Medium', bold: 'Inter_700Bold' },
  ja: { regular: 'MPLUS1p_400Regular', medium: 'MPLUS1p_500Medium', bold: 'MPLUS1p_700Bold' },
};

const FILES: Record<Language, Record<string, FontSource>> = {
  en: { Inter_400Regular, Inter_500Medium, Inter_700Bold },
  ja: { MPLUS1p_400Regular, MPLUS1p_500Medium, MPLUS1p_700Bold },
};

export const TypefaceContext = createContext<Typeface>(TYPEFACES.en);

/** Loads a language's fonts. Null at first; on a change of language, the old typeface until the new one is in. */
export function useLoadedTypeface(language: Language | null): Typeface | null {
  const [typeface, setTypeface] = useState<Typeface | null>(null);

  useEffect(() => {
    if (language === null) return;
    let wanted = true;
    // A font that fails to load leaves the system's in its place, which is better than no app.
    const show = (): void => {
      if (wanted) setTypeface(TYPEFACES[language]);
    };
    loadAsync({ ...FILES[language], ...Feather.font, ...Octicons.font }).then(show, show);
    return () => {
      wanted = false;
    };
  }, [language]);

  return typeface;
}
