import { termIdSchema } from '@nextbell/contract';
import { useDestinationParams } from '../navigation/useNavigate';

/** The screen's `term` parameter, or undefined if it is absent or invalid. */
export function useTermParam(): string | undefined {
  return termIdSchema.safeParse(useDestinationParams().term).data;
}
