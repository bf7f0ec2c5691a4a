import { findCameras, stopStream } from './streams'

const KINDS = { camera: 'video', microphone: 'audio' }

// Older browsers know neither name, and then asking is the only way to find out.
export const hasAccess = (name) => navigator.permissions.query({ name }).then(({ state }) => state === 'granted', () => false)

/** A device that is missing or busy is no refusal; the viewfinder reports those. */
export const askForAccess = (subject) => navigator.mediaDevices.getUserMedia({ [KINDS[subject]]: true })
  .then(stopStream)
  .then(() => true, (error) => error.name !== 'NotAllowedError')

export const listLenses = async () => (await findCameras()).back ? ['back', 'front', 'dual'] : ['front']
