jest.mock('@nextbell/enterprise-wifi', () => ({ saveProfile: jest.fn(async () => 'saved') }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
