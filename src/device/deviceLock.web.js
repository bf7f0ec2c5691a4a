import { createStore, del, get, set } from 'idb-keyval'

const shelf = createStore('sotto-lock', 'lock')
const ALGORITHMS = { ES256: -7, RS256: -257 }
const IP_ADDRESS = /^[\d.]+$|^\[/

const newChallenge = () => crypto.getRandomValues(new Uint8Array(32))

// WebAuthn works under a host name only.
export const hasDeviceLock = async () =>
  !IP_ADDRESS.test(location.hostname) && Boolean(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable())

const enrol = () => navigator.credentials.create({
  publicKey: {
    challenge: newChallenge(),
    rp: { name: 'Sotto' },
    user: { id: new TextEncoder().encode('device lock'), name: 'Sotto device lock', displayName: 'Sotto device lock' },
    pubKeyCredParams: Object.values(ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
    authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required', residentKey: 'discouraged' }
  }
})

const verify = (id) => navigator.credentials.get({
  publicKey: { challenge: newChallenge(), allowCredentials: [{ type: 'public-key', id }], userVerification: 'required' }
})

export async function passDeviceLock () {
  const knownId = await get('credential', shelf)
  try {
    const { rawId } = await (knownId ? verify(knownId) : enrol())
    await set('credential', rawId, shelf)
    return true
  } catch (error) {
    if (error.name !== 'NotAllowedError') throw error
    // A deleted credential fails just as a refusal does. Enrolling again asks for the same lock.
    await del('credential', shelf)
    return false
  }
}
