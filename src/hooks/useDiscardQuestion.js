import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { askToConfirm } from '../utils/dialogs'

const QUESTION = { title: 'Discard your changes?', message: 'They haven’t been saved.', verb: 'Discard' }

/** Asks before a screen with unsaved changes is left. */
export function useDiscardQuestion (hasChanges) {
  const navigation = useNavigation()
  usePreventRemove(hasChanges, async ({ data }) => await askToConfirm(QUESTION) && navigation.dispatch(data.action))
}
