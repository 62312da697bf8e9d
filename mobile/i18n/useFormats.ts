import { createSelector } from '@reduxjs/toolkit';
import { selectCatalog } from '@/store/catalogSlice';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferencesSlice';
import { formatsFor, type Formats } from './formats';

const selectFormats = createSelector([selectLanguage, selectCatalog], (language, catalog) =>
  formatsFor(language, catalog.operator),
);

export function useFormats(): Formats {
  return useAppSelector(selectFormats);
}
