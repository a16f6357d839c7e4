import { isWebUrl } from './links';

test.each(['https://example.com/watch?v=1', 'HTTP://example.com'])('accepts %s', (url) => {
  expect(isWebUrl(url)).toBe(true);
});

test.each([
  'javascript:alert(1)//https://example.com',
  'tel:123',
  'file:///video.mp4',
  'roundbook://settings',
  'example.com',
  'https://',
  'https://example.com\ntel:123',
])('refuses %j', (url) => {
  expect(isWebUrl(url)).toBe(false);
});
