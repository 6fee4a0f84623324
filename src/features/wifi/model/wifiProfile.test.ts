import { expect, test } from 'vitest';
import { devPlacesData } from '../../../../dev/campusData/places';
import { thirdYearLogin } from '../../../../test/support/logins';
import { buildWifiProfile } from './wifiProfile';

const [network] = devPlacesData.wifiNetworks;
const { studentId, password } = thirdYearLogin;

test('appends the realm to the student ID', () => {
  const profile = buildWifiProfile({ ...network, realm: 'example.edu' }, studentId, password);

  expect(profile.username).toBe(`${studentId}@example.edu`);
});

test.each(['serverName', 'caCertificate'])('refuses a network with a blank %s', field => {
  expect(() => buildWifiProfile({ ...network, [field]: ' ' }, studentId, password)).toThrow(
    expect.objectContaining({ code: 'not-configured' }),
  );
});
