import { useCallback, useEffect, useState } from 'react'
import { askForAccess, hasAccess, listLenses } from '../../../device/camera/access'
import { useIsForeground } from '../../../hooks/useIsForeground'
import { notifyFailure } from '../../../utils/notify'

const NEEDS = { photo: ['camera'], video: ['camera', 'microphone'] }

async function accessFor (mode) {
  for (const subject of NEEDS[mode]) {
    if (!await hasAccess(subject) && !await askForAccess(subject)) return { denied: subject }
  }
  return { lenses: await listLenses() }
}

/** Asks for what a mode needs and no more. Gives the `lenses` once it is allowed, or the subject that was `denied`. */
export function useAccess (mode) {
  const [byMode, setByMode] = useState({})
  const isForeground = useIsForeground()
  const { denied, lenses } = byMode[mode] ?? {}
  const ask = useCallback(() => accessFor(mode).then((access) => setByMode((all) => ({ ...all, [mode]: access })), notifyFailure), [mode])

  useEffect(() => { ask() }, [ask])

  // Back from the settings. Asking here would loop on Android, where a prompt itself sends the app to the background.
  useEffect(() => {
    if (denied && isForeground) hasAccess(denied).then((isAllowed) => isAllowed && ask())
  }, [denied, isForeground, ask])

  return { denied, lenses, ask }
}
