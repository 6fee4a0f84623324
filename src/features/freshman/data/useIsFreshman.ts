import { profileQuery } from '@/features/schedule';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { isFreshman } from '../model/intake';

export function useIsFreshman(): boolean {
  const { campusLife } = useRuntime().campusData;
  const profile = useRecord(profileQuery.record);
  return isFreshman(campusLife, profile?.className ?? '', useToday());
}
