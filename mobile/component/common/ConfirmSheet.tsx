import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirm: { label: string; kind?: 'primary' | 'danger'; onPress(): void };
  decline: { label: string; onPress(): void };
  onClose(): void;
}

export function ConfirmSheet({ title, text, confirm, decline, onClose }: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button {...confirm} />
          <Button kind="plain" compact {...decline} />
        </>
      }
    >
      <Text tone="muted">{text}</Text>
    </Sheet>
  );
}
