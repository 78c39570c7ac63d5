import { Location } from 'expo-location/next';

import { getAccess, getGeoidHeightM } from '../../src/adapters/locationQueries';

jest.mock('expo-location/next', () => ({
  LocationAccuracy: { FULL: 'full' },
  Location: {
    getForegroundPermissions: jest.fn(),
    hasLocationServicesEnabled: jest.fn(),
    getPosition: jest.fn(),
  },
}));

const nativeLocation = jest.mocked(Location);

test.each([
  ['undetermined', 'notGranted', true, 'undetermined'],
  ['denied', 'notGranted', true, 'denied'],
  ['denied', 'notGranted', false, 'servicesOff'],
  ['granted', 'full', false, 'servicesOff'],
  ['granted', 'reduced', true, 'approximate'],
  ['granted', 'full', true, 'granted'],
])(
  'status %s, accuracy %s and services on %s give %s',
  async (status, accuracy, isOn, expected) => {
    const granted = status === 'granted';
    nativeLocation.getForegroundPermissions.mockResolvedValue({ status, granted, accuracy });
    nativeLocation.hasLocationServicesEnabled.mockReturnValue(isOn);

    expect(await getAccess()).toBe(expected);
  },
);

test.each([
  [{ altitude: 650, mslAltitude: 602 }, 48],
  [{ altitude: 650, mslAltitude: null }, null],
  [null, null],
])('the geoid height of position %j is %s', async (position, expected) => {
  nativeLocation.getPosition.mockResolvedValue(position);

  expect(await getGeoidHeightM()).toBe(expected);
});
