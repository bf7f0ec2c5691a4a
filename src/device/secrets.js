import * as SecureStore from 'expo-secure-store'

// "This device only" keeps secrets out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS)

export const writeSecret = (name, text) => SecureStore.setItemAsync(name, text, OPTIONS)

export const removeSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS)
