import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../design-system/ConfirmSheet';
import { useTranslation } from '../i18n/useTranslation';

interface FormExitGuardProps {
  isDirty: boolean;
  isFinished: boolean;
}

/** Asks before leaving a form that `isDirty`, and closes the screen once it `isFinished`. */
export function FormExitGuard({ isDirty, isFinished }: FormExitGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        navigation.dispatch(blockedAction);
        return Promise.resolve();
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
