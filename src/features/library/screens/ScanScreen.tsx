import { parseIsbn, type IsbnError } from '@nextbell/contract/isbn';
import { useState, type ReactNode } from 'react';
import { Scanner } from '@/features/scanner';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { TextField } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [typedText, setTypedText] = useState('');
  const [typedError, setTypedError] = useState<IsbnError | null>(null);
  const [scanError, setScanError] = useState<IsbnError | null>(null);

  function openBook(text: string, setError: (error: IsbnError | null) => void): void {
    const { isbn, error } = parseIsbn(text);
    setError(error);
    if (isbn) navigate('libraryBook', { isbn });
  }
  const submitTypedText = (): void => openBook(typedText, setTypedError);

  return (
    <Screen title={t('library.scan.title')}>
      <Scanner
        format="ean-13"
        hint={t('library.scan.hint')}
        onScan={text => openBook(text, setScanError)}
      />
      {scanError && <Banner tone="orange" title={t(`library.isbnErrors.${scanError}`)} />}
      <Deferred>
        <Section title={t('library.scan.typeInstead')}>
          <TextField
            label={t('library.scan.isbn')}
            isLabelHidden
            icon="barcode-outline"
            placeholder={t('library.scan.placeholder')}
            // Not a number pad: an ISBN-10 can end in X.
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="search"
            error={typedError ? t(`library.isbnErrors.${typedError}`) : undefined}
            onChangeText={text => {
              setTypedText(text);
              setTypedError(null);
            }}
            onSubmitEditing={submitTypedText}
          />
          <Button variant="secondary" label={t('library.scan.lookUp')} onPress={submitTypedText} />
        </Section>
      </Deferred>
    </Screen>
  );
}
