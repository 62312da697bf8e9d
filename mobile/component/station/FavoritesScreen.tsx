import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { favoriteMoved, favoriteRemoved, MAX_FAVORITES, selectFavorites } from '@/store/favoritesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spoken } from '@/utils/joinParts';
import { lineOfDirection } from '@/utils/lineOfDirection';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LineBadge } from '../common/LineBadge';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { SectionTitle } from '../common/SectionTitle';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import type { StackProps } from '../types';

export function FavoritesScreen({ navigation }: StackProps<'Favorites'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const favorites = useAppSelector(selectFavorites);
  const full = favorites.length >= MAX_FAVORITES;

  return (
    <Screen
      header={<Header title={t('station.favorites')} onBack={navigation.goBack} />}
      footer={
        <Button
          icon="plus"
          label={t('top.noBoards.action')}
          disabled={full}
          onPress={() => navigation.navigate('StationSearch', { forTop: true })}
        />
      }
    >
      {favorites.length === 0 ? (
        <EmptyState title={t('station.noFavorites')} hint={t('top.noBoards.text')} />
      ) : (
        <SectionTitle
          title={t('station.favoritesOrder')}
          note={t('station.favoritesCount', { used: favorites.length, limit: MAX_FAVORITES })}
        />
      )}
      <RowCard>
        {favorites.map(({ id, stationId, direction }, index) => {
          const [name, towards] = [
            names.stationName(stationId),
            t('common.towards', { place: names.towards(direction) }),
          ];
          return (
            <View
              key={id}
              testID="favorite"
              className="flex-row flex-wrap items-center justify-end gap-1 py-2.5"
            >
              <View className="max-w-full grow flex-row items-center gap-3">
                <LineBadge lineId={lineOfDirection(direction)} />
                <View className="shrink">
                  <Text weight="bold">{name}</Text>
                  <Text size="secondary" tone="muted">
                    {towards}
                  </Text>
                </View>
              </View>
              <View className="-mr-2 flex-row gap-1">
                <RoundButton
                  icon="arrow-up"
                  label={spoken(t('station.moveUp'), name, towards)}
                  disabled={index === 0}
                  onPress={() => dispatch(favoriteMoved({ id, by: -1 }))}
                />
                <RoundButton
                  icon="arrow-down"
                  label={spoken(t('station.moveDown'), name, towards)}
                  disabled={index === favorites.length - 1}
                  onPress={() => dispatch(favoriteMoved({ id, by: 1 }))}
                />
                <RoundButton
                  icon="trash-2"
                  ground="none"
                  label={spoken(t('common.remove'), name, towards)}
                  onPress={() => dispatch(favoriteRemoved(id))}
                />
              </View>
            </View>
          );
        })}
      </RowCard>
      {full && <Strip icon="info" text={t('common.limitReached', { limit: MAX_FAVORITES })} />}
    </Screen>
  );
}
