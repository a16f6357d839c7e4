import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { MAP_STYLE } from '@/theme/map-style';

import { RouteMap } from './route-map';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const COORDINATES = [
  { latitude: 51, longitude: 0 },
  { latitude: 51.1, longitude: 0.1 },
];

function renderMap(hasGoogleMapsApiKey) {
  Constants.expoConfig.extra = { hasGoogleMapsApiKey };
  render(<RouteMap coordinates={COORDINATES} />);
  return screen.toJSON();
}

test('without a maps key no map is mounted', () => {
  expect(renderMap(false).type).toBe('View');
});

test('with a maps key the route is drawn on the styled map', () => {
  expect(renderMap(true)).toMatchObject({
    type: 'MapView',
    props: { customMapStyle: MAP_STYLE },
    children: [{ type: 'Polyline', props: { coordinates: COORDINATES } }, { type: 'Marker' }],
  });
});
