import { getClientAddress } from './getClientAddress';

test('ignores the entries that the client sent', () => {
  expect(getClientAddress('198.51.100.1, 203.0.113.7')).toBe('203.0.113.7');
});

test.each([
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8::6', '2001:db8:0:0::/64'],
  ['2001::2:3:4:5:6', '2001:0:0:2::/64'],
])('reduces %s to its network', (address, expectedNetwork) => {
  expect(getClientAddress(address)).toBe(expectedNetwork);
});

test('keeps an IPv4 address in IPv6 notation', () => {
  expect(getClientAddress('::ffff:203.0.113.7')).toBe('::ffff:203.0.113.7');
});
