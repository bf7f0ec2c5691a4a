import { useAtomValue } from 'jotai'
import { useBackButton } from '../../../device/useBackButton'
import { closeSheet, sheetAtom } from '../state'

/** A phone's one key is Android's Back, which closes an open tool before it leaves the Editor. */
export function useShortcuts (isFocused) {
  useBackButton(Boolean(useAtomValue(sheetAtom)) && isFocused, closeSheet)
}
