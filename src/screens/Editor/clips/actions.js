import { duplicateClip, moveClip } from '@sotto/core/edit/operations/clips'
import { partsOf } from '@sotto/core/edit/sources'
import { slotAt, slotOf } from '@sotto/core/edit/timeline'
import { store } from '../../../state'
import { newId } from '../../../utils/newId'
import { notify } from '../../../utils/notify'
import { showEdge, splitAtPlayhead, TRIMMED_TO_FIT } from '../commands'
import { openTransitions } from '../looks/tools'
import { applyEdit, clock, openSheet, projectAtom, select } from '../state'
import DuetSheet from './DuetSheet'
import FrameSheet from './FrameSheet'
import SpeedSheet from './SpeedSheet'
import TrimSheet from './TrimSheet'
import VolumeSheet from './VolumeSheet'

function duplicate (clip) {
  const copy = { list: 'clips', id: newId() }
  if (!applyEdit((project) => duplicateClip(project, clip.id, copy.id))) return
  select(copy)
  showEdge(copy, 'startMs')
  if (slotOf(store.get(projectAtom).clips, copy.id).clip.outMs < clip.outMs) notify(TRIMMED_TO_FIT)
}

export function clipActions ({ assets, clips }, clip) {
  const selection = { list: 'clips', id: clip.id }
  const { index } = slotOf(clips, clip.id)
  const isLast = index === clips.length - 1
  const sources = partsOf(clip).map((part) => assets[part.assetId])
  const hasMotion = sources.some((asset) => asset.type === 'video')
  const hasSound = sources.some((asset) => asset.hasAudio)

  const show = (Sheet) => () => {
    if (slotAt(clips, clock.now()).index !== index) showEdge(selection, 'startMs')
    openSheet(Sheet, { selection })
  }
  const moveTo = (toIndex) => () => applyEdit((project) => moveClip(project, clip.id, toIndex)) && showEdge(selection, 'startMs')

  return [
    { id: 'split', label: 'Split', icon: 'cut-outline', onPress: splitAtPlayhead },
    hasMotion && { id: 'speed', label: 'Speed', icon: 'speedometer-outline', onPress: show(SpeedSheet) },
    hasSound && { id: 'volume', label: 'Volume', icon: 'volume-medium-outline', onPress: show(VolumeSheet) },
    { id: 'duet', label: 'Duet', icon: 'people-outline', onPress: show(DuetSheet) },
    { id: 'frame', label: 'Frame', icon: 'crop-outline', onPress: show(FrameSheet) },
    { id: 'trim', label: 'Trim', icon: 'code-outline', onPress: show(TrimSheet) },
    { id: 'duplicate', label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicate(clip) },
    !isLast && { id: 'transition', label: 'Transition', icon: 'swap-horizontal-outline', onPress: () => openTransitions(clip.id) },
    index > 0 && { id: 'earlier', label: 'Earlier', icon: 'arrow-back-outline', onPress: moveTo(index - 1) },
    !isLast && { id: 'later', label: 'Later', icon: 'arrow-forward-outline', onPress: moveTo(index + 1) }
  ].filter(Boolean)
}
