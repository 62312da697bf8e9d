import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSystemSettings } from '@/services/actions/device';
import { selectPermission } from '@/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spoken } from '@/utils/joinParts';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shown only while the rider has refused notifications. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (useAppSelector(selectPermission) !== 'denied') return null;
  const { title, hint, open } = t('common.permission', { returnObjects: true });
  return (
    <Touchable
      aria-label={spoken(title, hint, open)}
      onPress={() => dispatch(openSystemSettings())}
      className="flex-row gap-3 rounded-card bg-warn-soft px-4 py-3"
    >
      <Icon name="bell-off" tone="warn" />
      <View className="flex-1 gap-0.5">
        <Text weight="bold" tone="warn">
          {title}
        </Text>
        <Text size="secondary" tone="warn">
          {hint}
        </Text>
        <Text size="secondary" weight="bold" className="mt-1 underline">
          {open}
        </Text>
      </View>
    </Touchable>
  );
}
