import { FPS } from '@sotto/core/edit/format'
import { setAllTransitions } from '@sotto/core/edit/operations/looks'
import { changeItem } from '@sotto/core/edit/project'
import { slotsOf } from '@sotto/core/edit/timeline'
import { TRANSITIONS } from '@sotto/core/edit/transitions'
import { useAtomValue } from 'jotai'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '../../../components/ui/Button'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, clock, closeSheet, projectAtom } from '../state'
import LookTiles from './LookTiles'
import { audition } from './playhead'
import { tileProject } from './tileProject'

const AROUND_CUT_MS = 700

// On the cut itself, a dip would be a blank tile.
const TILE_FRAME = FPS + 2

function Choices ({ cuts, index, onStep }) {
  const { clip: { id, transition }, endMs } = cuts[index]
  const lastMs = slotsOf(useAtomValue(projectAtom).clips).at(-1).endMs
  const variantOf = (project, type) => ({ project: setAllTransitions(tileProject(project, endMs - 1, endMs), type), frameNumber: TILE_FRAME })
  const isEverywhere = cuts.every(({ clip }) => clip.transition === transition)
  useEffect(() => clock.seek(endMs), [endMs])

  function choose (type) {
    if (type !== transition) applyEdit((project) => changeItem(project, 'clips', id, { transition: type }))
    audition({ fromMs: endMs - AROUND_CUT_MS, toMs: Math.min(endMs + AROUND_CUT_MS, lastMs), restMs: endMs })
  }

  return (
    <SheetBody>
      <LookTiles key={id} label='Transition' catalogue={TRANSITIONS} value={transition} variantOf={variantOf} onChoose={choose} />
      {cuts.length > 1 && (
        <View style={styles.cuts}>
          <IconButton icon='chevron-back' size={20} label='Previous cut' disabled={index === 0} onPress={() => onStep(index - 1)} />
          <Text variant='label'>Cut {index + 1} of {cuts.length}</Text>
          <IconButton icon='chevron-forward' size={20} label='Next cut' disabled={index === cuts.length - 1} onPress={() => onStep(index + 1)} />
          <Button
            title='Apply to all'
            kind='tinted'
            isCompact
            disabled={isEverywhere}
            onPress={() => applyEdit((project) => setAllTransitions(project, transition))}
            style={styles.all}
          />
        </View>
      )}
    </SheetBody>
  )
}

export default function TransitionSheet ({ clipId }) {
  const cuts = slotsOf(useAtomValue(projectAtom).clips).slice(0, -1)
  const [index, setIndex] = useState(() => cuts.findIndex(({ clip }) => clip.id === clipId))
  const isGone = !cuts[index]
  useEffect(() => { if (isGone) closeSheet() }, [isGone])
  return <ToolSheet title='Transitions'>{!isGone && <Choices cuts={cuts} index={index} onStep={setIndex} />}</ToolSheet>
}

const styles = StyleSheet.create({
  cuts: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingRight: 16 },
  all: { marginLeft: 'auto' }
})
