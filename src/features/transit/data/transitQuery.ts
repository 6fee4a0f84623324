import { getTransitCall } from '@nextbell/contract/transit';
import { defineQuery } from '@/shared/api/query';

export const transitQuery = defineQuery({
  key: 'transit',
  call: getTransitCall,
  getInput: ({ device }) => ({ from: Math.floor(device.clock.getNow()) }),
  staleTimeMs: 20_000,
  pollIntervalMs: 30_000,
  // A retained part carries its own timestamp, so it is labeled once it is stale.
  merge: (response, cached) => ({
    bikes: response.bikes ?? cached.bikes,
    buses: response.buses ?? cached.buses,
    metroSchedule: response.metroSchedule ?? cached.metroSchedule,
    metroArrivals: response.metroArrivals,
  }),
});
