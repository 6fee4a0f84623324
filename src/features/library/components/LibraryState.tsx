import type { LibrarySystem } from '@nextbell/contract/librarySession';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { isPasswordError } from '../model/errors';
import { LoginBanner, LoginCard } from './LoginPrompt';

interface LibraryStateProps<Output> {
  result: QueryResult<Output>;
  system?: LibrarySystem;
  /** The screen is useful without the content, so the password form opens only on request. */
  isOptional?: boolean;
  children: (data: Output) => ReactNode;
}

/** `QueryState` for a query in a library session: it also asks for the library password. */
export function LibraryState<Output>({
  result,
  system = 'catalog',
  isOptional = false,
  children,
}: LibraryStateProps<Output>): ReactNode {
  const { catalogUrl } = useRuntime().campusData.library;
  const { data, errorCode } = result;
  const passwordErrorCode = isPasswordError(errorCode) ? errorCode : null;

  if (passwordErrorCode && data === null) {
    const Prompt = isOptional ? LoginBanner : LoginCard;
    return <Prompt system={system} errorCode={passwordErrorCode} />;
  }
  return (
    <>
      {passwordErrorCode && <LoginBanner system={system} errorCode={passwordErrorCode} />}
      <QueryState
        result={passwordErrorCode ? { ...result, errorCode: null } : result}
        sourceUrl={catalogUrl}
      >
        {children}
      </QueryState>
    </>
  );
}
