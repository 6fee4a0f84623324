import { useState, type ReactNode } from 'react';
import type { IconKey } from './Keypad';
import { PasscodeCheck } from './PasscodeCheck';
import { SchoolPasswordCheck } from './SchoolPasswordCheck';

interface IdentityCheckProps {
  extraKey?: IconKey;
  onVerified: (method: 'passcode' | 'schoolPassword') => void;
}

/** Asks for the passcode, or for the SIS password if the student forgot it. */
export function IdentityCheck({ extraKey, onVerified }: IdentityCheckProps): ReactNode {
  const [isForgotten, setIsForgotten] = useState(false);
  return isForgotten ? (
    <SchoolPasswordCheck
      onAccepted={() => onVerified('schoolPassword')}
      onCancel={() => setIsForgotten(false)}
    />
  ) : (
    <PasscodeCheck
      extraKey={extraKey}
      onAccepted={() => onVerified('passcode')}
      onForgotten={() => setIsForgotten(true)}
    />
  );
}
