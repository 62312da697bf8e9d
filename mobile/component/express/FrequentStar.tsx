import type { ExpressTrain } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Star } from '@/component/common/Star';
import { showToast } from '@/component/common/Toasts';
import { Touchable } from '@/component/common/Touchable';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { toggleFrequent } from '@/services/actions/frequent';
import { isSameSearch, MAX_FREQUENT, selectFrequent } from '@/store/frequentSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { frequentSearchOf } from './searches';

/** The star in a result's corner. */
export function FrequentStar({ train }: { train: ExpressTrain }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useNames();
  const search = frequentSearchOf(train, useFormats());
  const saved = useAppSelector((state) => selectFrequent(state).some((entry) => isSameSearch(entry, search)));

  function toggle(): void {
    const outcome = dispatch(toggleFrequent(search));
    if (outcome === 'full') showToast(t('common.limitReached', { limit: MAX_FREQUENT }));
  }

  return (
    <Touchable
      aria-label={t(saved ? 'express.frequent.remove' : 'express.frequent.save', {
        train: train.names[language],
      })}
      onPress={toggle}
      className="absolute right-1 top-1 h-touch w-touch items-center justify-center"
    >
      <Star filled={saved} />
    </Touchable>
  );
}
