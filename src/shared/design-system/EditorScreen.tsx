import { memo, useState, type ReactNode } from 'react';
import {
  useForm,
  useFormState,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSubmission } from '../api/useSubmission';
import { useTranslation } from '../i18n/useTranslation';
import { FormExitGuard } from '../navigation/FormExitGuard';
import { Deferred } from '../runtime/Deferred';
import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ScreenFrame } from './ScreenFrame';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SECTION_GAP } from './tokens';

interface EditorAction {
  variant: 'secondary' | 'danger';
  icon: IconName;
  label: string;
  run: () => Promise<void>;
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  formOptions: UseFormProps<Values>;
  onSave: (values: Values) => Promise<void>;
  /** Buttons below the fields. Like saving, each closes the screen when it succeeds. */
  actions: (EditorAction | false)[];
  /** Not called again when the form changes, so fields subscribe with `useWatch` and `useFormState`. */
  children: (form: UseFormReturn<Values>) => ReactNode;
}

function Editor<Values extends FieldValues>({
  title,
  form,
  onSave,
  actions,
  children,
}: EditorScreenProps<Values> & { form: UseFormReturn<Values> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isBusy, errorCode, submit } = useSubmission();
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);

  async function finishWith(action: Promise<void>): Promise<void> {
    await action;
    setIsFinished(true);
  }

  const footer = (
    <Column
      gap={8}
      style={[styles.column, { paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) }]}
    >
      {errorCode && <Banner tone="red" title={t(`errors.${errorCode}`)} />}

      <Button
        label={t('common.save')}
        isBusy={isBusy}
        onPress={() => submit(form.handleSubmit(values => finishWith(onSave(values))))}
      />
    </Column>
  );

  return (
    <ScreenFrame title={title} footer={<Deferred>{footer}</Deferred>}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.fields]}
      >
        {children(form)}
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
      <FormExitGuard isDirty={isDirty} isFinished={isFinished} />
    </ScreenFrame>
  );
}

// `memo` drops the type parameter.
const MemoizedEditor = memo(Editor) as typeof Editor;

/** A form page. Save stays above the keyboard, a failure keeps the input, and leaving asks first. */
export function EditorScreen<Values extends FieldValues>(
  props: EditorScreenProps<Values>,
): ReactNode {
  // `useForm` renders its caller twice on mount, which must not reach the page.
  const form = useForm(props.formOptions);
  return <MemoizedEditor {...props} form={form} />;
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
