import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/context/useNow';
import type { Formats } from './formats';
import { useFormats } from './useFormats';
import { useNames, type Names } from './useNames';

/** All that a plain function needs to put something into the rider's words. */
export interface Wording {
  t: TFunction;
  names: Names;
  formats: Formats;
  now: number;
}

const WordingContext = createContext<Wording | null>(null);

/** Shares one clock timer and one set of store subscriptions among all `useWording` consumers. */
export function WordingProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const formats = useFormats();
  const now = useNow();
  const wording = useMemo(() => ({ t, names, formats, now }), [t, names, formats, now]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('useWording must be called inside a WordingProvider');
  return wording;
}
