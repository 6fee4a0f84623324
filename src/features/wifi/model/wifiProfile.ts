import { AppError } from '@nextbell/contract';
import type { EnterpriseNetwork } from '@nextbell/contract/campus/places';
import type { WifiProfile } from '@/device/places';

export function buildUsername({ realm }: EnterpriseNetwork, studentId: string): string {
  return realm ? `${studentId}@${realm}` : studentId;
}

/** Throws without server validation: any access point with the same SSID could get the password. */
export function buildWifiProfile(
  network: EnterpriseNetwork,
  studentId: string,
  password: string,
): WifiProfile {
  const { ssid, eapMethod, innerMethod, serverName, caCertificate } = network;
  if (!serverName.trim() || !caCertificate.trim()) {
    throw new AppError('not-configured', `Network ${ssid} needs serverName and caCertificate`);
  }
  const username = buildUsername(network, studentId);
  return { ssid, eapMethod, innerMethod, serverName, caCertificate, username, password };
}
