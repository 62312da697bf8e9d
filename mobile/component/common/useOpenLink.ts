import { useTranslation } from 'react-i18next';
import { openLink } from '@/services/actions/links';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from './Toasts';

/** Opens an address in the system's browser, and says so if it can't. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return async (url) => {
    if (!(await dispatch(openLink(url)))) showToast(t('common.linkFailed'));
  };
}
