export function getSocketUrl(apiUrl: string, accessToken: string): string {
  const baseUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  return `${baseUrl}/ws?token=${encodeURIComponent(accessToken)}`;
}
