import { LANGUAGES, type Localized } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '@/services/actions/preferences';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferencesSlice';
import { RowCard } from '../common/Card';
import { Header } from '../common/Header';
import { MenuRow } from '../common/MenuRow';
import { OptionSheet } from '../common/pickers/OptionSheet';
import { Screen } from '../common/Screen';
import { SectionTitle } from '../common/SectionTitle';
import type { TabProps } from '../types';

/** Each in its own language, so that a rider who can't read the current one finds theirs. */
const LANGUAGE_NAMES: Localized = { en: 'English', ja: '日本語' };

export function MoreScreen({ navigation: { navigate } }: TabProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const [choosing, setChoosing] = useState(false);

  return (
    <Screen header={<Header title={t('common.tab.More')} />}>
      <SectionTitle title={t('more.travel')} />
      <RowCard>
        <MenuRow leading="map" label={t('more.planner')} onPress={() => navigate('Planner')} />
        <MenuRow leading="corner-up-right" label={t('more.detour')} onPress={() => navigate('Detour')} />
        <MenuRow leading="clock" label={t('more.timetable')} onPress={() => navigate('Timetable')} />
        <MenuRow leading="search" label={t('more.stations')} onPress={() => navigate('StationSearch')} />
      </RowCard>
      <SectionTitle title={t('more.mine')} />
      <RowCard>
        <MenuRow
          leading="bell"
          label={t('notifications.settings')}
          onPress={() => navigate('NotificationSettings')}
        />
        <MenuRow leading="zap" label={t('more.watches')} onPress={() => navigate('Watches')} />
      </RowCard>
      <SectionTitle title={t('more.app')} />
      <RowCard>
        <MenuRow leading="file-text" label={t('more.railInfo')} onPress={() => navigate('RailInfo')} />
        <MenuRow
          leading="globe"
          label={t('more.language')}
          hint={LANGUAGE_NAMES[language]}
          onPress={() => setChoosing(true)}
        />
        <MenuRow leading="info" label={t('more.about')} onPress={() => navigate('About')} />
      </RowCard>
      {choosing && (
        <OptionSheet
          title={t('more.language')}
          value={language}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          onPick={(chosen) => dispatch(chooseLanguage(chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
