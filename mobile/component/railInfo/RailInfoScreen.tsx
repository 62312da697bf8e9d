import type { LinkKind } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '@/component/common/art/Picture';
import { RowCard } from '@/component/common/Card';
import { EmptyState } from '@/component/common/EmptyState';
import { Header } from '@/component/common/Header';
import type { IconName } from '@/component/common/Icon';
import { LeadCard } from '@/component/common/LeadCard';
import { MenuRow } from '@/component/common/MenuRow';
import { Screen } from '@/component/common/Screen';
import { Text } from '@/component/common/Text';
import { useOpenLink } from '@/component/common/useOpenLink';
import type { StackProps } from '@/component/types';
import { useNames } from '@/i18n/useNames';

const ICONS: Record<LinkKind, IconName> = {
  delayCertificate: 'file-text',
  reservation: 'zap',
  fares: 'credit-card',
  lostProperty: 'umbrella',
  accessibility: 'heart',
  contact: 'message-circle',
  other: 'info',
};

export function RailInfoScreen({ navigation }: StackProps<'RailInfo'>): ReactElement {
  const { t } = useTranslation();
  const { catalog, language } = useNames();
  const openLink = useOpenLink();
  const operator = catalog.operator.names[language];

  return (
    <Screen header={<Header title={t('railInfo.title')} onBack={navigation.goBack} />}>
      {catalog.links.length === 0 ? (
        <EmptyState
          picture={<Picture name="ticket" size={112} />}
          title={t('railInfo.emptyTitle')}
          hint={t('railInfo.emptyHint', { operator })}
        />
      ) : (
        <>
          <LeadCard
            title={t('railInfo.leadTitle', { operator })}
            text={t('railInfo.leadText')}
            picture={<Picture name="ticket" />}
          />
          <RowCard>
            {catalog.links.map((link) => (
              <MenuRow
                key={link.id}
                external
                leading={ICONS[link.kind]}
                label={link.names[language]}
                hint={link.description?.[language]}
                onPress={() => openLink(link.url)}
              />
            ))}
          </RowCard>
          <Text size="secondary" tone="muted" className="text-center">
            {t('railInfo.footnote')}
          </Text>
        </>
      )}
    </Screen>
  );
}
