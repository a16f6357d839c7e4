const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/i;

/** Only http and https links are opened, since other schemes can start calls or other apps. */
export function isWebUrl(text: string): boolean {
  return WEB_URL_PATTERN.test(text);
}
