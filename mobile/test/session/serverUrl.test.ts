import {
  buildServerUrlSchema,
  getServerHost,
} from '../../src/session/serverUrl';

it.each([
  ['mdm.example.com', 'https://mdm.example.com'],
  [' HTTPS://MDM.Example.com/ ', 'https://mdm.example.com'],
  ['mdm.example.com:443', 'https://mdm.example.com'],
  ['mdm.example.com:8443/Tabard/', 'https://mdm.example.com:8443/Tabard'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('normalises %j to %s', (text, expectedUrl) => {
  expect(buildServerUrlSchema(false).parse(text)).toBe(expectedUrl);
});

it.each([
  '',
  'https://',
  'two words',
  'ftp://example.com',
  'example.com?a=1',
  'https://example.com@other.example',
])('refuses %j', text => {
  expect(buildServerUrlSchema(true).safeParse(text).error?.issues).toHaveLength(
    1,
  );
});

it('refuses HTTP in a release build', () => {
  expect(() => buildServerUrlSchema(false).parse('http://example.com')).toThrow(
    'must start with https://',
  );
});

it('accepts HTTP where the build allows it', () => {
  expect(buildServerUrlSchema(true).parse('http://localhost:8080')).toBe(
    'http://localhost:8080',
  );
});

it('extracts the host with its port', () => {
  expect(getServerHost('https://mdm.example.com:8443/tabard')).toBe(
    'mdm.example.com:8443',
  );
});
