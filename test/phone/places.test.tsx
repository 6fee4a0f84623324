import enterpriseWifi from '@nextbell/enterprise-wifi';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMapView } from '@/device/native/GoogleMapView';
import { placeServices } from '@/device/native/places';
import { buildWifiProfile } from '@/features/wifi/model/wifiProfile';
import { devPlacesData } from '../../dev/campusData/places';
import { thirdYearLogin } from '../support/logins';

const position = { lat: 25.036, lng: 121.513 };
const marker = { id: 'G', position, label: 'Building G', pin: { tone: 'neutral', text: 'G' } };

jest.useFakeTimers();

test('the native module receives the server name and the CA certificate', async () => {
  const [network] = devPlacesData.wifiNetworks;

  await placeServices.saveWifiProfile(
    buildWifiProfile(network, thirdYearLogin.studentId, thirdYearLogin.password),
  );

  expect(enterpriseWifi.saveProfile).toHaveBeenCalledWith(
    expect.objectContaining({
      serverName: network.serverName,
      caCertificate: network.caCertificate,
    }),
  );
});

test('a press on the map reports its position', () => {
  const onPress = jest.fn();
  render(<GoogleMapView label="Map" focus={[position]} markers={[]} onPress={onPress} />);

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 25.036, longitude: 121.513 } },
  });

  expect(onPress).toHaveBeenCalledWith(position);
});

test('a marker stops tracking its view after the first render', () => {
  render(<GoogleMapView label="Map" focus={[position]} markers={[marker]} />);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Building G')).toHaveProp('tracksViewChanges', false);
});
