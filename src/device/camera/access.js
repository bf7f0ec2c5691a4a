import { Camera } from 'expo-camera'
import { findCameraPair } from './dualCamera'

const PERMISSIONS = {
  camera: { read: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { read: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync }
}

/** Whether the 'camera' or the 'microphone' is allowed, without asking. */
export const hasAccess = async (subject) => (await PERMISSIONS[subject].read()).granted

export const askForAccess = async (subject) => (await PERMISSIONS[subject].request()).granted

/** Which of 'back', 'front' and 'dual' this device has. */
export const listLenses = async () => ['back', 'front', ...await findCameraPair() ? ['dual'] : []]
