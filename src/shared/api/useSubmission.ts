import { getErrorCode, type ErrorCode } from '@nextbell/contract';
import { useRef, useState } from 'react';

export interface Submission {
  isBusy: boolean;
  /** The failure of the last submission. Show it until the next one. */
  errorCode: ErrorCode | null;
  /** Ignored while an earlier submission is in progress. */
  submit: (action: () => Promise<unknown>) => void;
}

/** For actions that must not be sent twice, such as a login or a write to the school. */
export function useSubmission(): Submission {
  const [state, setState] = useState<Omit<Submission, 'submit'>>({
    isBusy: false,
    errorCode: null,
  });
  // A ref as well, because two taps within one frame would both see stale state.
  const isBusyRef = useRef(false);

  async function runSubmission(action: () => Promise<unknown>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setState({ isBusy: true, errorCode: null });
    let errorCode: ErrorCode | null = null;
    try {
      await action();
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    isBusyRef.current = false;
    setState({ isBusy: false, errorCode });
  }

  return { ...state, submit: action => void runSubmission(action) };
}
