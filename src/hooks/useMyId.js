import { useAtomValue } from 'jotai'
import { sessionAtom } from '../state'

export const useMyId = () => useAtomValue(sessionAtom)?.userId
