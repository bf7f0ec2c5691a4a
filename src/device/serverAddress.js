import Constants from 'expo-constants'

export function serverAddress () {
  const { apiUrl } = Constants.expoConfig.extra
  if (!apiUrl) throw new Error('Build the app with SOTTO_API_URL set to your server’s address')
  return apiUrl.replace(/\/$/, '')
}
