import { describeChange } from '../../../../src/screens/console/activity/describeChange';

it.each([
  ['wifi.ssid', 'true', 'Wi-Fi network name', 'true'],
  ['wifi.is_hidden', 'true', 'Wi-Fi hidden', 'Yes'],
  ['wifi.password', 'changed', 'Wi-Fi password', 'changed'],
  ['home_limit_mb', '1500', 'Home limit', '1,500 MB'],
  ['warranty_end_date', '2028-03-01', 'Warranty end date', '1 Mar 2028'],
  ['asset_state', 'in_repair', 'Asset state', 'In repair'],
  ['wifi.eap.method', 'tls', 'Wi-Fi sign-in method', 'EAP-TLS'],
  ['mail.type', 'imap', 'Mail type', 'IMAP'],
  ['role', 'admin', 'Role', 'Administrator'],
  ['command', 'checkin', 'Command', 'Check-in request'],
  ['force', 'true', 'Retired at once', 'Yes'],
  ['added', '12000', 'Added', '12,000'],
  ['field_of_a_newer_server', 'a_b', 'Field of a newer server', 'a_b'],
])(
  'shows %s = %s as "%s": "%s"',
  (field, value, expectedLabel, expectedText) => {
    expect(
      describeChange({ field, old_value: null, new_value: value }),
    ).toEqual({
      label: expectedLabel,
      oldText: undefined,
      newText: expectedText,
    });
  },
);

it('shows a cleared value as None', () => {
  expect(
    describeChange({ field: 'notes', old_value: 'Cracked', new_value: null }),
  ).toMatchObject({ oldText: 'Cracked', newText: 'None' });
});
