import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Sheet } from '@/component/common/Sheet';
import { editWatch } from '@/services/actions/watches';
import { useAppDispatch } from '@/store/hooks';
import type { Watch } from '@/store/watchesSlice';
import { NoticeFields } from './NoticeFields';
import { useNoticeForm } from './useNoticeForm';

interface EditWatchSheetProps {
  watch: Watch;
  onDelete(): void;
  onClose(): void;
}

export function EditWatchSheet({ watch, onDelete, onClose }: EditWatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useNoticeForm(watch, watch, 'edit');

  function save(): void {
    if (dispatch(editWatch(watch.id, form.choices)) === 'saved') onClose();
  }

  return (
    <Sheet
      title={t('watches.editTitle')}
      subtitle={form.subject}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} disabled={form.reminderPassed} onPress={save} />
          <Button kind="plain" compact icon="trash-2" label={t('watches.deleteWatch')} onPress={onDelete} />
        </>
      }
    >
      <NoticeFields form={form} />
    </Sheet>
  );
}
