import NetInfo from '@react-native-community/netinfo';
import DeviceInfo from 'react-native-device-info';
import { inventoryCollector } from '../../src/native/inventoryCollector';
import { silenceWarnings } from '../support/silenceWarnings';
import { setPlatform } from './setPlatform';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);

silenceWarnings();

beforeEach(() => {
  DeviceInfo.getDeviceName.mockResolvedValue('Bay 2');
  DeviceInfo.getManufacturer.mockResolvedValue('samsung');
  DeviceInfo.getModel.mockReturnValue('SM-X306B');
  DeviceInfo.getSystemVersion.mockReturnValue('15');
  DeviceInfo.getSecurityPatch.mockResolvedValue('2026-09-05');
  DeviceInfo.getVersion.mockReturnValue('1.0.0');
  DeviceInfo.getTotalDiskCapacity.mockResolvedValue(64_000_000_000);
  DeviceInfo.getFreeDiskStorage.mockResolvedValue(41_200_400_000);
  DeviceInfo.getTotalMemory.mockResolvedValue(6_000_000_000);
  DeviceInfo.getBatteryLevel.mockResolvedValue(0.7599999904632568);
  DeviceInfo.isBatteryCharging.mockResolvedValue(false);
  DeviceInfo.isPinOrFingerprintSet.mockResolvedValue(true);
  DeviceInfo.getCarrier.mockResolvedValue('Vodafone');
  NetInfo.refresh.mockResolvedValue({
    type: 'wifi',
    details: { ssid: 'Warehouse', ipAddress: '192.0.2.7' },
  });
});

it.each(['ios', 'android'])('collects every field on %s', async platform => {
  setPlatform(platform);

  const inventory = await inventoryCollector.collectInventory();

  expect(inventory).toEqual({
    platform,
    name: 'Bay 2',
    manufacturer: 'samsung',
    model: 'SM-X306B',
    os_version: '15',
    security_patch_date: '2026-09-05',
    app_version: '1.0.0',
    storage_total_mb: 64_000,
    storage_free_mb: 41_200,
    memory_total_mb: 6000,
    battery_pct: 76,
    is_charging: false,
    is_passcode_set: true,
    connection_type: 'wifi',
    wifi_ssid: 'Warehouse',
    ip: '192.0.2.7',
    carrier: 'Vodafone',
  });
});

it.each([
  ['carrier', 'getCarrier', 'unknown'],
  ['carrier', 'getCarrier', '--'],
  ['carrier', 'getCarrier', ''],
  ['security_patch_date', 'getSecurityPatch', 'unknown'],
  ['security_patch_date', 'getSecurityPatch', ''],
  ['name', 'getDeviceName', 'unknown'],
  ['battery_pct', 'getBatteryLevel', -1],
  ['battery_pct', 'getBatteryLevel', 0],
  ['storage_total_mb', 'getTotalDiskCapacity', -1],
  ['storage_free_mb', 'getFreeDiskStorage', -1],
  ['memory_total_mb', 'getTotalMemory', -1],
])('reports %s as null when %s returns %p', async (field, method, sentinel) => {
  DeviceInfo[method].mockResolvedValue(sentinel);

  const inventory = await inventoryCollector.collectInventory();

  expect(inventory[field]).toBeNull();
});

it('reports a full disk as 0 MB free', async () => {
  DeviceInfo.getFreeDiskStorage.mockResolvedValue(0);

  const inventory = await inventoryCollector.collectInventory();

  expect(inventory.storage_free_mb).toBe(0);
});

it.each([
  ['wifi', { ssid: null, ipAddress: '0.0.0.0' }],
  ['wifi', {}],
  ['cellular', { carrier: 'Vodafone' }],
  ['none', null],
])(
  'reports no SSID or IP address for %s with details %j',
  async (type, details) => {
    NetInfo.refresh.mockResolvedValue({ type, details });

    const inventory = await inventoryCollector.collectInventory();

    expect(inventory).toMatchObject({
      connection_type: type,
      wifi_ssid: null,
      ip: null,
    });
  },
);

it('keeps the other fields when one reading rejects', async () => {
  DeviceInfo.getCarrier.mockRejectedValue(new Error('SecurityException'));

  const inventory = await inventoryCollector.collectInventory();

  expect(inventory).toMatchObject({ carrier: null, battery_pct: 76 });
});

it('returns the placeholder serial together with the platform id', async () => {
  setPlatform('android');
  DeviceInfo.getSerialNumber.mockResolvedValue('unknown');
  DeviceInfo.getUniqueId.mockResolvedValue('dd96dec43fb81c97');

  const identifiers = await inventoryCollector.getIdentifiers();

  expect(identifiers).toEqual({
    hardwareSerial: 'unknown',
    platformId: 'dd96dec43fb81c97',
  });
});
