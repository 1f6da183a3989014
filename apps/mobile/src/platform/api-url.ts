import Constants from 'expo-constants';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string')
    throw new Error('CENTRESPOT_API_URL was not set when the app was built');
  return apiUrl.replace(/\/$/, '');
}
