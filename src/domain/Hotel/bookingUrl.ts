/** Returns the host of an https URL, and null for any other text. */
export function getHttpsHost(url: string): string | null {
  try {
    const {protocol, host} = new URL(url);
    return protocol === 'https:' ? host : null;
  } catch {
    return null;
  }
}

export function isHttpsUrl(url: string): boolean {
  return getHttpsHost(url) !== null;
}
