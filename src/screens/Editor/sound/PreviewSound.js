import { atom, useAtomValue } from 'jotai'
import { useEffect } from 'react'
import { enterPlaybackMode } from '../../../device/audioSession'
import { notifyFailure } from '../../../utils/notify'
import { draftIdAtom, projectAtom } from '../state'
import { playByClock } from './playByClock'
import { addPeaks, keepToOneSong } from './watchMusic'

const musicAssetAtom = atom((get) => {
  const { assets, music } = get(projectAtom)
  return assets[music?.assetId]
})

/** The Editor's sound. It draws nothing. */
export default function PreviewSound () {
  const draftId = useAtomValue(draftIdAtom)
  const song = useAtomValue(musicAssetAtom)
  useEffect(() => { enterPlaybackMode().catch(notifyFailure) }, [])
  useEffect(() => playByClock(draftId), [draftId])
  useEffect(keepToOneSong, [])
  useEffect(() => { if (song && !song.peaks) addPeaks(draftId, song).catch(notifyFailure) }, [draftId, song])
  return null
}
