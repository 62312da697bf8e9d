import { MAX_WATCHES, type ExpressTrain } from '@noriba/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/component/common/Button';
import { Sheet } from '@/component/common/Sheet';
import { Text } from '@/component/common/Text';
import { useOpenLink } from '@/component/common/useOpenLink';
import { IconLine } from '@/component/watches/IconLine';
import { NoticeFields } from '@/component/watches/NoticeFields';
import { useNoticeForm } from '@/component/watches/useNoticeForm';
import { saveWatch } from '@/services/actions/watches';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWatchFor } from '@/store/watchesSlice';

interface NoticeSetupSheetProps {
  train: ExpressTrain;
  onSaved(): void;
  onClose(): void;
}

/** Stands between Buy and the reservation site. */
export function NoticeSetupSheet({ train, onSaved, onClose }: NoticeSetupSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const watch = useAppSelector((state) => selectWatchFor(state, train));
  const [alreadyWatched] = useState(watch !== undefined);
  const form = useNoticeForm(train, watch, 'new');
  const [full, setFull] = useState(false);
  // A ref, because a second tap can come before the next render.
  const leaving = useRef(false);
  const site = train.reservationUrl;

  async function goOn({ save }: { save: boolean }): Promise<void> {
    if (leaving.current) return;
    leaving.current = true;
    if (save) {
      const outcome = await dispatch(saveWatch(train, form.choices));
      if (outcome !== 'saved') {
        leaving.current = false;
        setFull(outcome === 'full');
        return;
      }
      onSaved();
    }
    onClose();
    if (site) await openLink(site);
  }

  return (
    <Sheet
      title={t(site ? 'express.setup.title' : 'express.setup.titleWithoutSite')}
      subtitle={form.subject}
      onClose={onClose}
    >
      <NoticeFields form={form} />
      <Text size="secondary" tone="muted">
        {t('express.setup.setAgain')}
      </Text>
      {/* Not a fixed footer: with large text, these long labels would leave the fields no room. */}
      <View className="gap-1">
        {full && (
          <View role="alert" className="items-center pb-2">
            <IconLine icon="alert-circle" tone="bad" text={t('express.setup.full', { limit: MAX_WATCHES })} />
          </View>
        )}
        <Button
          label={t(site ? 'express.setup.confirm' : 'common.save')}
          iconAfter={site ? 'external-link' : undefined}
          disabled={form.reminderPassed}
          onPress={() => goOn({ save: true })}
        />
        {site && (
          <Button
            kind="plain"
            compact
            label={t(alreadyWatched ? 'express.setup.skipWatched' : 'express.setup.skip')}
            onPress={() => goOn({ save: false })}
          />
        )}
      </View>
    </Sheet>
  );
}
