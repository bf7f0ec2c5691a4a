import { FRAME } from '@sotto/core/edit/format'
import { backgroundColorOf, panesOf } from '@sotto/core/edit/layout'
import { setBackgroundImage } from '@sotto/core/edit/operations/looks'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Button from '../../../components/ui/Button'
import { pickFromLibrary } from '../../../device/library'
import { importAsset } from '../../../drafts/assets'
import { store } from '../../../state'
import { notifyFailure } from '../../../utils/notify'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, draftIdAtom, projectAtom } from '../state'
import Swatches from './Swatches'

const HINTS = { shown: 'It shows around clips that don’t fill the frame.', hidden: 'Your clips fill the frame, so none of it shows yet.' }

const showsBackground = ({ clips, assets }) => clips.some((clip) => {
  const [{ box }, partner] = panesOf(clip, (part) => assets[part.assetId], FRAME)
  return !partner && box.width * box.height < FRAME.width * FRAME.height
})

const chooseColor = (value) => applyEdit((project) => ({ ...project, background: { type: 'color', value } }))

async function choosePhoto () {
  const draftId = store.get(draftIdAtom)
  const [picked] = await pickFromLibrary({ types: ['images'] })
  if (!picked) return
  const asset = await importAsset(draftId, picked)
  if (store.get(draftIdAtom) === draftId) applyEdit((project) => setBackgroundImage(project, asset))
}

export default function BackgroundSheet () {
  const project = useAtomValue(projectAtom)
  const [isBusy, setBusy] = useState(false)
  const hasPhoto = project.background?.type === 'image'
  function pick () {
    setBusy(true)
    choosePhoto().catch(notifyFailure).finally(() => setBusy(false))
  }
  const photoButton = (
    <Button title={hasPhoto ? 'Change photo' : 'Use a photo'} icon='image-outline' kind='plain' isCompact isBusy={isBusy} onPress={pick} />
  )
  return (
    <ToolSheet title='Background' accessory={photoButton}>
      <SheetBody hint={showsBackground(project) ? HINTS.shown : HINTS.hidden}>
        <Swatches value={hasPhoto ? null : backgroundColorOf(project)} onChoose={chooseColor} style={styles.swatches} />
      </SheetBody>
    </ToolSheet>
  )
}

const styles = StyleSheet.create({ swatches: { flexWrap: 'wrap', alignSelf: 'center', maxWidth: 352, rowGap: 8, paddingVertical: 8 } })
