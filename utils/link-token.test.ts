import { parseLinkToken } from './link-token';

it.each([
  ['https://gibyeol.example/i/x7Kq', 'x7Kq'],
  ['https://gibyeol.example/i/x7Kq/?utm_source=kakao#rsvp', 'x7Kq'],
  ['gibyeol://i/x7Kq', 'x7Kq'],
  ['https://gibyeol.example/privacy', null],
  ['gibyeol://expo-development-client/?url=http://localhost/i/x7Kq', null],
])('parses %s as %s', (url, expected) => {
  expect(parseLinkToken(url)).toBe(expected);
});
