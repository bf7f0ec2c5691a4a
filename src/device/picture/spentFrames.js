import { scheduleOnUI } from 'react-native-worklets'

/* On iOS a video's frames are textures of the main thread's GPU context, which has no lock. Their last holder has to let go there. */

const spent = []

function disposeAll (objects) {
  'worklet'
  objects.forEach((object) => object.dispose())
}

export const disposeOnMainThread = (objects) => scheduleOnUI(disposeAll, objects)

export const spendFrame = (image) => spent.push(image)

/** Call this once no picture holds a spent frame. */
export function freeSpentFrames () {
  if (spent.length) disposeOnMainThread(spent.splice(0))
}
