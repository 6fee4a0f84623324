import { getErrorCode } from '@nextbell/contract';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  /** An error stays until it is dismissed. */
  isError?: boolean;
  undo?: () => Promise<unknown>;
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts. Only the last one renders, so that a toast appears above an open sheet. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  if (!toast.isError) dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
}

/** Reports the outcome of a user action: its error, or `successToast` if given. */
export function runAction(action: Promise<unknown>, successToast?: Toast): void {
  action.then(
    () => successToast && showToast(successToast),
    (error: unknown) => showToast({ message: t(`errors.${getErrorCode(error)}`), isError: true }),
  );
}
