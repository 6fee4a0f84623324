import { memo, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';
import { Reserved } from './Reserved';
import { FIELD_HEIGHT, TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'autoFocus' | 'defaultValue' | 'onSubmitEditing'
> {
  onChange: (query: string) => void;
}

export const SearchField = memo(function SearchField({
  onChange,
  ...fieldProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(Boolean(fieldProps.defaultValue));

  function changeQuery(query: string): void {
    setHasText(query !== '');
    onChange(query);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    changeQuery('');
  }

  const field = (
    <TextField
      {...fieldProps}
      ref={inputRef}
      isLabelHidden
      icon="search-outline"
      placeholder={fieldProps.label}
      autoCapitalize="none"
      returnKeyType="search"
      onChangeText={changeQuery}
      accessory={
        hasText && (
          <IconButton
            icon="close-circle"
            color="quiet"
            label={t('common.clear')}
            onPress={clearQuery}
          />
        )
      }
    />
  );
  // A field that takes the focus is what its screen opens with.
  return fieldProps.autoFocus ? field : <Reserved height={FIELD_HEIGHT}>{field}</Reserved>;
});
