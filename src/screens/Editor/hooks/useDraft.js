import { useFocusEffect, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useAtomValue } from 'jotai'
import { useCallback, useEffect, useState } from 'react'
import { askToConfirm } from '../../../utils/dialogs'
import { abandonUnsaved, closeDraft, openDraft, saveFailureAtom } from '../saving'
import { clock, draftIdAtom } from '../state'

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

/** Keeps a draft open while the screen lives, and reads it again each time the screen is uncovered. */
export function useDraft (draftId) {
  const [{ isLoaded, error }, setOutcome] = useState({})
  const load = useCallback(() => openDraft(draftId).then(() => ({ isLoaded: true }), (error) => ({ error })).then(setOutcome), [draftId])
  useFocusEffect(useCallback(() => {
    load()
    return () => clock.pause()
  }, [load]))
  useEffect(() => () => closeDraft(draftId), [draftId])
  useUnsavedGuard()
  return { isReady: useAtomValue(draftIdAtom) === draftId && isLoaded, error, refetch: load }
}
