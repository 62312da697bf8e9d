import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors, typeScale } from '@/theme/tokens';
import { TypefaceContext } from '@/theme/typeface';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { medium } = useContext(TypefaceContext);
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2 rounded-sheet border-2 bg-field pl-3.5 ${focused ? 'border-brand' : 'border-field'}`}
    >
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={80}
        className="min-h-touch min-w-0 flex-1 py-2 web:outline-none"
        style={{ fontFamily: medium, fontSize: typeScale.lead[0], color: colors.ink }}
      />
      {value ? (
        <RoundButton icon="x" ground="none" label={t('common.picker.clear')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
