const keychain = new Map()

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'this device only'

export const getItemAsync = jest.fn(async (name) => keychain.get(name) ?? null)

export const setItemAsync = jest.fn(async (name, text) => { keychain.set(name, text) })

export const deleteItemAsync = jest.fn(async (name) => { keychain.delete(name) })
