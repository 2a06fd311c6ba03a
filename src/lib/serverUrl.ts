/** Returns the base URL for an address as people type it, or undefined if it is not one. */
export function parseServerUrl(text: string): string | undefined {
  const match = /^(https?:\/\/)?([\w.-]+(?::\d+)?)(\/[\w./-]*)?$/i.exec(text.trim());
  if (!match) return undefined;
  const [, scheme = 'https://', host = '', path = ''] = match;
  return (scheme + host).toLowerCase() + path.replace(/\/+$/, '');
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
