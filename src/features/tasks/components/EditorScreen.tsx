import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import type { IconName } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { ScreenFrame } from '@/shared/design-system/ScreenFrame';
import { createStyles } from '@/shared/design-system/theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SECTION_GAP } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { FormExitGuard } from '@/shared/navigation/FormExitGuard';
import { Deferred } from '@/shared/runtime/Deferred';

interface EditorAction {
  variant: 'secondary' | 'danger';
  icon: IconName;
  label: string;
  run: () => Promise<void>;
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<void>;
  /** Buttons below the fields. Like saving, each closes the screen when it succeeds. */
  actions: (EditorAction | false)[];
  children: ReactNode;
}

/** A form page. Save stays above the keyboard, a failure keeps the input, and leaving asks first. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  actions,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isBusy, errorCode, submit } = useSubmission();
  const [isFinished, setIsFinished] = useState(false);

  async function finishWith(action: Promise<void>): Promise<void> {
    await action;
    setIsFinished(true);
  }

  return (
    <ScreenFrame title={title}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.fields]}
      >
        {children}
        <Deferred>
          <Column gap={8}>
            {actions
              .filter(action => action !== false)
              .map(({ run, ...button }) => (
                <Button
                  key={button.label}
                  {...button}
                  onPress={() => submit(() => finishWith(run()))}
                />
              ))}
          </Column>
        </Deferred>
      </ScrollView>
      <Column
        gap={8}
        style={[styles.column, { paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) }]}
      >
        {errorCode && <Banner tone="red" title={t(`errors.${errorCode}`)} />}
        <Deferred>
          <Button
            label={t('common.save')}
            isBusy={isBusy}
            onPress={() => submit(form.handleSubmit(values => finishWith(onSave(values))))}
          />
        </Deferred>
      </Column>
      <FormExitGuard isDirty={form.formState.isDirty} isFinished={isFinished} />
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
  },
  fields: { gap: SECTION_GAP },
}));
