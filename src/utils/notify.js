import { Refusal } from '@sotto/core/limits'
import Toast from 'react-native-toast-message'

const isDiskFull = (error) => error.name === 'QuotaExceededError' || /ENOSPC|(no|enough|out of) space/i.test(error.message)

/** A sentence for the user about any error. */
export function messageOf (error) {
  if (error instanceof Refusal) return error.message
  return isDiskFull(error) ? 'This device is out of space. Free some up and try again.' : 'Something went wrong. Try again.'
}

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export const notify = (text, action) =>
  Toast.show({ type: 'info', text1: text, props: { action }, visibilityTime: action ? 7000 : 3000 })

export function notifyFailure (error) {
  if (!(error instanceof Refusal)) console.error(error)
  Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: 5000 })
}
