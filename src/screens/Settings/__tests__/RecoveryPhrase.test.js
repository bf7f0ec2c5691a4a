import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import { AppState } from 'react-native'
import Toast from 'react-native-toast-message'
import { writeSecret } from '../../../device/secrets'
import RecoveryPhrase from '../RecoveryPhrase'

jest.mock('expo-secure-store', () => require('../../../../test/phone/standIns/secureStore'))
jest.mock('expo-router', () => ({ useIsFocused: () => true }))
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn()
}))

async function askForPhrase (level, answer) {
  getEnrolledLevelAsync.mockResolvedValue(level)
  authenticateAsync.mockResolvedValue(answer)
  await writeSecret('phrase', 'apple banana')
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  render(<QueryClientProvider client={client}><RecoveryPhrase /></QueryClientProvider>)
  fireEvent.press(screen.getByLabelText('Show phrase'))
}

test('a passcode shows the phrase, until the app leaves the screen', async () => {
  await askForPhrase(SecurityLevel.SECRET, { success: true })
  await screen.findByText('banana')
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')))
  expect(screen.queryByText('banana')).toBeNull()
})

test('a failed unlock shows nothing', async () => {
  const toast = jest.spyOn(Toast, 'show')
  await askForPhrase(SecurityLevel.SECRET, { success: false, error: 'user_cancel' })
  await waitFor(() => expect(toast).toHaveBeenCalledWith(expect.objectContaining({ text1: 'Unlock this device to see your phrase' })))
  expect(screen.queryByText('banana')).toBeNull()
})

test('a phone with no lock says so, and still shows the phrase', async () => {
  await askForPhrase(SecurityLevel.NONE, { success: false, error: 'passcode_not_set' })
  expect(await screen.findByText(/has no lock/)).toBeTruthy()
  expect(await screen.findByText('banana')).toBeTruthy()
})
