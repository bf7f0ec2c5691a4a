import { dialogAtom, store } from '../state'

/** Asks before something that can't be undone. `verb` labels the button. Resolves to whether the user agreed. */
export const askToConfirm = ({ title, message, verb }) => new Promise((resolve) => store.set(dialogAtom, {
  title,
  message,
  verb,
  onConfirm: () => resolve(true),
  onCancel: () => resolve(false)
}))

/** `choices` are `{ label, icon, isDestructive, onPress }`; falsy ones are left out. */
export const openMenu = ({ title, choices }) => store.set(dialogAtom, { title, choices: choices.filter(Boolean) })
