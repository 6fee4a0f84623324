import { schoolDateSchema, termIdSchema, type SchoolDate } from '@nextbell/contract';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDestinationParams } from '@/shared/navigation/useNavigate';

/** An undefined field follows the clock: the current term, or today. */
export interface Selection {
  termId?: string;
  date?: SchoolDate;
}

/** Starts at the screen's `term` and `date` parameters, and returns to them on each new link. */
export function useSelection(): [Selection, (selection: Selection) => void] {
  const { term, date } = useDestinationParams();
  // Each navigation creates a new `params` object, even for a repeated link.
  const { params } = useRoute();
  const [override, setOverride] = useState<{ params: unknown; selection: Selection }>();
  const selection =
    override && override.params === params
      ? override.selection
      : { termId: termIdSchema.safeParse(term).data, date: schoolDateSchema.safeParse(date).data };
  return [selection, nextSelection => setOverride({ params, selection: nextSelection })];
}
