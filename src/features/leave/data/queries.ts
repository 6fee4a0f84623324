import { DAY_MS, MINUTE_MS, toSchoolDate } from '@nextbell/contract';
import { getOfficialTermRange } from '@nextbell/contract/campus/termRange';
import { getLeaveOptionsCall, listLeaveCall, type LeaveList } from '@nextbell/contract/leave';
import { defineQuery, type Query } from '@/shared/api/query';

export function getLeaveQuery(termId: string): Query<LeaveList> {
  return defineQuery({
    key: `leave/${termId}`,
    call: listLeaveCall,
    getInput: () => getOfficialTermRange(termId),
    staleTimeMs: 10 * MINUTE_MS,
  });
}

export const leaveOptionsQuery = defineQuery({
  key: 'leaveOptions',
  call: getLeaveOptionsCall,
  // Tomorrow, because the school may refuse to open the form for today.
  getInput: ({ device }) => ({ date: toSchoolDate(device.clock.getNow() + DAY_MS) }),
  staleTimeMs: DAY_MS,
});
