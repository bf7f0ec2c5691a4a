import { useFocusEffect, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useAtomValue } from 'jotai'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { askToConfirm } from '../../../utils/dialogs'
import { abandonUnsaved, closeDraft, openDraft, saveFailureAtom } from '../saving'
import { clock, commitEdit, draftIdAtom } from '../state'

const LEAVE_UNSAVED = {
  title: 'Leave without saving?',
  message: 'Your latest edits couldn’t be saved. The draft will go back to how it was before them.',
  verb: 'Leave'
}

function useUnsavedGuard () {
  const navigation = useNavigation()
  usePreventRemove(Boolean(useAtomValue(saveFailureAtom)), async ({ data }) => {
    if (!await askToConfirm(LEAVE_UNSAVED)) return
    abandonUnsaved()
    navigation.dispatch(data.action)
  })
}

function rest () {
  clock.pause()
  commitEdit()
}

/** Keeps a draft open while the screen lives, and reads it again each time the screen is uncovered. */
export function useDraft (draftId) {
  const [{ isLoaded, error }, setOutcome] = useState({})
  const load = useCallback(() => openDraft(draftId).then(() => ({ isLoaded: true }), (error) => ({ error })).then(setOutcome), [draftId])
  useFocusEffect(useCallback(() => {
    load()
    // Another tab of the browser may have edited the draft meanwhile.
    const watch = AppState.addEventListener('change', (state) => state === 'active' ? load() : rest())
    return () => {
      watch.remove()
      rest()
    }
  }, [load]))
  useEffect(() => () => closeDraft(draftId), [draftId])
  useUnsavedGuard()
  return { isReady: useAtomValue(draftIdAtom) === draftId && isLoaded, error, refetch: load }
}
