import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/component/common/Card';
import { ToggleRow } from '@/component/common/ToggleRow';
import { IconLine } from './IconLine';
import { ReminderPicker } from './ReminderPicker';
import type { NoticeForm } from './useNoticeForm';

/** The cancellation toggle, and the reminder with its picker and resulting time. */
export function NoticeFields({ form }: { form: NoticeForm }): ReactElement {
  const { t } = useTranslation();
  const { cancelNotice, reminderOffsetMin } = form.choices;
  return (
    <>
      <RowCard>
        <ToggleRow
          label={t('watches.cancelNotice.label')}
          hint={t('watches.cancelNotice.hint')}
          value={cancelNotice}
          onChange={form.setCancelNotice}
        />
      </RowCard>
      <RowCard>
        <View>
          <ToggleRow
            label={t('watches.reminder.label')}
            value={reminderOffsetMin !== null}
            onChange={form.setReminding}
          />
          {reminderOffsetMin !== null && (
            <>
              <ReminderPicker offsetMin={reminderOffsetMin} onChange={form.setOffsetMin} />
              <View aria-live="polite" className="items-center pb-3.5 pt-1">
                {form.reminderPassed ? (
                  <IconLine icon="alert-circle" tone="bad" text={t('watches.reminder.passed')} />
                ) : (
                  <IconLine
                    icon="bell"
                    tone="ink"
                    text={t('watches.reminder.due', { when: form.reminderDue })}
                  />
                )}
              </View>
            </>
          )}
        </View>
      </RowCard>
    </>
  );
}
