const HTTPS_DIRECTORY_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Returns the `PACK_BASE_URL` setting without a trailing slash, or null when it is not set. */
export function parsePackBaseUrl(setting: string | undefined): string | null {
  const url = setting?.trim();
  if (!url) {
    return null;
  }
  if (!HTTPS_DIRECTORY_PATTERN.test(url)) {
    throw new Error(`PACK_BASE_URL "${url}" must be an https URL with no query or fragment`);
  }
  return url.replace(/\/+$/, '');
}
