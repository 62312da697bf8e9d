import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/component/common/ConfirmSheet';
import { useServices } from '@/context/ServicesContext';
import { openExactAlarmSettings } from '@/services/actions/device';
import { selectPermission } from '@/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { exactAlarmHintShown, selectExactAlarmHintShown } from '@/store/preferencesSlice';
import { selectWatches } from '@/store/watchesSlice';

/** Android delays reminders unless a system setting allows exact alarms. The first reminder leads there, once. */
export function ExactAlarmSheet(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const focused = useIsFocused();
  const due = useAppSelector(
    (state) =>
      !selectExactAlarmHintShown(state) &&
      selectPermission(state) === 'granted' &&
      selectWatches(state).some((watch) => watch.reminderOffsetMin !== null),
  );
  if (!due || !focused || !device.openExactAlarmSettings) return null;

  const dismiss = (): void => void dispatch(exactAlarmHintShown());
  return (
    <ConfirmSheet
      title={t('watches.exactAlarms.title')}
      text={t('watches.exactAlarms.text')}
      confirm={{ label: t('common.permission.open'), onPress: () => void dispatch(openExactAlarmSettings()) }}
      decline={{ label: t('watches.exactAlarms.later'), onPress: dismiss }}
      onClose={dismiss}
    />
  );
}
