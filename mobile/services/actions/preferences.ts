import type { Language } from '@noriba/contract';
import { languageChosen } from '@/store/preferencesSlice';
import type { AppThunk } from '../store';

/** The session follows the language, and renews the answers, reminders and registration that depend on it. */
export function chooseLanguage(language: Language): AppThunk {
  return (dispatch) => void dispatch(languageChosen(language));
}
