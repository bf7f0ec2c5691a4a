import { askToConfirm } from '../utils/dialogs'
import { useChange } from './useChange'

/** A function that asks `question`, and makes the change if the user agrees. */
export function useConfirmedChange (question, change, options) {
  // A list may hand this row to another item while the question is open, so the change asked about travels with it.
  const { mutate } = useChange((agreed) => agreed(), options)
  return async () => await askToConfirm(question) && mutate(change)
}
