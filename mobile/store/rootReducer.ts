import { combineSlices } from '@reduxjs/toolkit';
import { api } from '@/services/endpoints';
import { catalogSlice } from './catalogSlice';
import { deviceSlice } from './deviceSlice';
import { favoritesSlice } from './favoritesSlice';
import { frequentSlice } from './frequentSlice';
import { keptAnswerReducers } from './keptAnswers';
import { noticesSlice } from './noticesSlice';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { recentsSlice } from './recentsSlice';
import { sessionSlice } from './sessionSlice';
import { subscriptionsSlice } from './subscriptionsSlice';
import { watchesSlice } from './watchesSlice';

/** All that cannot be fetched again. It is stored as one record, which a kill cannot leave half written. */
const riderReducer = combineSlices(
  deviceSlice,
  preferencesSlice,
  subscriptionsSlice,
  favoritesSlice,
  frequentSlice,
  watchesSlice,
  recentsSlice,
  noticesSlice,
  outboxSlice,
);

export const rootReducer = combineSlices(api, sessionSlice, catalogSlice, keptAnswerReducers, {
  rider: riderReducer,
});
