import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Card } from '../common/Card';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Opens the system's share sheet; where there is none, shows the text to copy. */
export function ShareButton({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const [copying, setCopying] = useState(false);
  return (
    <>
      <RoundButton
        icon="share"
        label={t('status.share')}
        onPress={() => Share.share({ message }).catch(() => setCopying(true))}
      />
      {copying && (
        <Sheet title={t('status.share')} subtitle={t('status.shareHint')} onClose={() => setCopying(false)}>
          <Card tone="calm">
            <Text selectable>{message}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
