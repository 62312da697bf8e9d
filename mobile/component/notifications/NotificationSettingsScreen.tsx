import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { Picture } from '../common/art/Picture';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Header } from '../common/Header';
import { LeadCard } from '../common/LeadCard';
import { LineBadge } from '../common/LineBadge';
import { ListScreen } from '../common/ListScreen';
import { PermissionBanner } from '../common/PermissionBanner';
import { SectionTitle } from '../common/SectionTitle';
import { ToggleRow } from '../common/ToggleRow';
import type { StackProps } from '../types';
import { isEmptyPeriod, QuietHoursCard } from './QuietHoursCard';
import { useSubscriptionDraft } from './useSubscriptionDraft';

export function NotificationSettingsScreen({ navigation }: StackProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation();
  const { catalog, lineName } = useNames();
  const draft = useSubscriptionDraft();
  const [step, setStep] = useState<'editing' | 'asking' | 'leaving'>('editing');
  const chosen = catalog.lines.filter((line) => draft.lineIds.includes(line.id)).length;
  const blocked = isEmptyPeriod(draft.quietHours);

  usePreventRemove(draft.changed && step !== 'leaving', () => setStep('asking'));
  useEffect(() => {
    if (step === 'leaving') navigation.goBack();
  }, [step, navigation]);

  function save(): void {
    if (!blocked) draft.save();
    setStep(blocked ? 'editing' : 'leaving');
  }

  return (
    <ListScreen
      header={<Header title={t('notifications.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('common.save')} disabled={blocked} onPress={save} />}
      layout="rows"
      items={catalog.lines}
      keyOf={(line) => line.id}
      draw={({ id }) => (
        <ToggleRow
          leading={<LineBadge lineId={id} />}
          label={lineName(id)}
          value={draft.lineIds.includes(id)}
          onChange={(enabled) => draft.setLine(id, enabled)}
        />
      )}
    >
      <PermissionBanner />
      <LeadCard
        title={t('top.firstRun.title')}
        text={t('notifications.lead')}
        picture={<Picture name="bell" size={58} />}
      />
      <QuietHoursCard value={draft.quietHours} onChange={draft.setQuietHours} />
      <SectionTitle title={t('notifications.linesChosen', { chosen })} />
      {step === 'asking' && (
        <ConfirmSheet
          title={t('notifications.unsavedTitle')}
          text={t('notifications.unsavedText')}
          confirm={{ label: t('common.save'), onPress: save }}
          decline={{ label: t('notifications.discard'), onPress: () => setStep('leaving') }}
          onClose={() => setStep('editing')}
        />
      )}
    </ListScreen>
  );
}
