import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

// Unlike `isEnrolledAsync`, this counts a passcode without biometrics.
export const hasDeviceLock = async () => await getEnrolledLevelAsync() !== SecurityLevel.NONE

/** Asks for the owner's face, fingerprint or passcode. Resolves to whether they gave it. */
export const passDeviceLock = async (promptMessage) => (await authenticateAsync({ promptMessage })).success
