import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'
import { useMyId } from '../../../hooks/useMyId'
import { notifyFailure } from '../../../utils/notify'

/** The composer's text, which waits for the member if they leave the chat or the app. */
export function useUnsentText (conversationId) {
  const key = `${useMyId()}/typed/${conversationId}`
  const [text, setText] = useState('')
  useEffect(() => {
    AsyncStorage.getItem(key).then((saved) => saved && setText((typed) => typed || saved))
  }, [key])

  function change (typed) {
    setText(typed)
    const saving = typed ? AsyncStorage.setItem(key, typed) : AsyncStorage.removeItem(key)
    saving.catch(notifyFailure)
  }
  return [text, change]
}
