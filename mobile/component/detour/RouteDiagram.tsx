import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { colors } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { Strip } from '../common/Strip';

const FRAME = {
  width: '100%',
  aspectRatio: 324 / 170,
  borderRadius: 12,
  backgroundColor: colors.band,
} as const;

/** The server's drawing of the way to the substitute line. Its words stand in if it can't be loaded. */
export function RouteDiagram({ path, text }: { path: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const { http } = useServices();
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <Strip icon="map" text={text} action={{ label: t('common.retry'), onPress: () => setFailed(false) }} />
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={spoken(t('detour.diagram'), text)}
      source={{ uri: http.getUri({ url: path }) }}
      // A disk cache would outlive a change of names or colours.
      cachePolicy="memory"
      contentFit="contain"
      style={FRAME}
      onError={() => setFailed(true)}
    />
  );
}
