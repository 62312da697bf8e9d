import type { Language } from '@noriba/contract';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { Mark } from '@/component/common/art/Mark';
import { Button } from '@/component/common/Button';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { translatorFor } from '@/i18n';
import { TypefaceContext, useLoadedTypeface } from '@/theme/typeface';
import type { DrawnNotification, DrawnTray } from './DrawnTray';

const WORDS = {
  en: {
    question: '“Noriba” would like to send you notifications',
    detail: 'On a phone, the system asks this.',
    allow: 'Allow',
    deny: "Don't allow",
    dismiss: 'Dismiss',
  },
  ja: {
    question: '“Noriba”は通知を送信します。よろしいですか？',
    detail: 'スマートフォンではシステムが確認します。',
    allow: '許可',
    deny: '許可しない',
    dismiss: '消去',
  },
} satisfies Record<Language, object>;

const FLOATING = { boxShadow: '0 10px 32px #0E0E0E47' };

interface BannerProps {
  notification: DrawnNotification;
  language: Language;
  tray: DrawnTray;
}

function Banner({ notification, language, tray }: BannerProps): ReactElement {
  return (
    <View
      role="alert"
      testID="notification"
      className="mx-2 mt-2 rounded-panel border border-border bg-white pb-3 pl-3"
      style={FLOATING}
    >
      <View className="flex-row items-center gap-2">
        <Mark size={24} />
        <Text weight="bold" capped className="flex-1 py-2">
          {notification.title}
        </Text>
        <Touchable
          aria-label={WORDS[language].dismiss}
          onPress={() => void tray.withdraw(notification.key)}
          className="h-touch w-touch items-center justify-center self-start"
        >
          <Icon name="x" size={18} tone="muted" />
        </Touchable>
      </View>
      <View className="flex-row items-end gap-3 pr-3">
        <Text size="secondary" tone="muted" capped className="flex-1 self-start">
          {notification.body}
        </Text>
        <Button
          compact
          label={translatorFor(language)('system.show')}
          onPress={() => tray.tap(notification)}
        />
      </View>
    </View>
  );
}

function Prompt({ language, answer }: { language: Language; answer(allowed: boolean): void }): ReactElement {
  const words = WORDS[language];
  return (
    <View className="absolute inset-x-0 top-0 h-screen items-center justify-center bg-scrim p-8">
      <View
        role="alertdialog"
        aria-label={words.question}
        className="w-full max-w-[300px] items-center gap-2 rounded-sheet bg-white p-5"
        style={FLOATING}
      >
        <Mark size={52} />
        <Text size="lead" weight="bold" className="mt-1 text-center">
          {words.question}
        </Text>
        <Text size="secondary" tone="muted" className="mb-2 text-center">
          {words.detail}
        </Text>
        <Button compact label={words.allow} onPress={() => answer(true)} className="self-stretch" />
        <Button
          compact
          kind="secondary"
          label={words.deny}
          onPress={() => answer(false)}
          className="self-stretch"
        />
      </View>
    </View>
  );
}

/** Draws what a phone's system would lay over the app. */
export function SystemOverlay({ tray }: { tray: DrawnTray }): ReactElement | null {
  const { language, notifications, answerPrompt } = useSyncExternalStore(tray.changes.add, () => tray.view);
  const typeface = useLoadedTypeface(language);
  if (!typeface) return null;
  return (
    <TypefaceContext value={typeface}>
      {notifications.map((notification) => (
        <Banner key={notification.key} notification={notification} language={language} tray={tray} />
      ))}
      {answerPrompt && <Prompt language={language} answer={answerPrompt} />}
    </TypefaceContext>
  );
}
