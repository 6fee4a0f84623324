import type { CampusData } from '@nextbell/contract';
import type { DeviceServices } from '@/device/types';
import { ApiClient } from '../api/ApiClient';
import type { FirebaseClients } from '../api/firebaseClients';
import { RecordStore } from '../storage/RecordStore';

export interface RuntimeConfig {
  device: DeviceServices;
  campusData: CampusData;
  /** Called on first use, so that launch does not evaluate the Firebase SDK. */
  loadFirebase: () => Promise<FirebaseClients>;
}

/** The dependencies that screens and background tasks share. */
export interface Runtime extends RuntimeConfig {
  records: RecordStore;
  api: ApiClient;
}

export function createRuntime(config: RuntimeConfig): Runtime {
  const { device, campusData } = config;
  let firebase: Promise<FirebaseClients> | undefined;
  const loadFirebase = (): Promise<FirebaseClients> => (firebase ??= config.loadFirebase());
  const records = new RecordStore(device.storage, device.clock);
  return {
    device,
    campusData,
    loadFirebase,
    records,
    api: new ApiClient(device, records, loadFirebase),
  };
}
