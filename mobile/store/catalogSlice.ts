import type { Catalog } from '@noriba/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import catalogFile from '../../network/catalog.json';

const bundled = catalogFile as unknown as Catalog;

interface CatalogState {
  downloaded: Catalog | null;
  /** The bundled version that the download replaced. An app update with another one outranks the download. */
  replaces: string;
}

const initialState: CatalogState = { downloaded: null, replaces: '' };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogDownloaded: (_, { payload }: PayloadAction<Catalog>) => ({
      downloaded: payload,
      replaces: bundled.version,
    }),
  },
});

export const { catalogDownloaded } = catalogSlice.actions;

export function selectCatalog({ catalog }: RootState): Catalog {
  return catalog.downloaded && catalog.replaces === bundled.version ? catalog.downloaded : bundled;
}
