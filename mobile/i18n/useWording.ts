import type { TFunction } from 'i18next';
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

export function useWording(): Wording {
  return { t: useTranslation().t, names: useNames(), formats: useFormats(), now: useNow() };
}
