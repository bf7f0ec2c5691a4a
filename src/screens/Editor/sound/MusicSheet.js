import { isSilent } from '@sotto/core/edit/levels'
import { setMusic } from '@sotto/core/edit/operations/music'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { notify } from '../../../utils/notify'
import { applyEdit, projectAtom } from '../state'
import MusicBrowser from './components/MusicBrowser'
import MusicSettings from './components/MusicSettings'

export default function MusicSheet ({ isChanging = false }) {
  const { music } = useAtomValue(projectAtom)
  const [isBrowsing, setBrowsing] = useState(isChanging)

  function choose (asset) {
    if (asset.id !== music?.assetId) applyEdit((project) => setMusic(project, asset))
    if (isSilent(asset)) notify('That sound is almost silent')
    setBrowsing(false)
  }

  return music && !isBrowsing ? <MusicSettings onChange={() => setBrowsing(true)} /> : <MusicBrowser onUse={choose} />
}
