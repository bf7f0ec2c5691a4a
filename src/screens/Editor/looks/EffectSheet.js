import { DEFAULT_EFFECT_MS, EFFECTS } from '@sotto/core/edit/effects'
import { addToLane } from '@sotto/core/edit/operations/lanes'
import { setEffect } from '@sotto/core/edit/operations/looks'
import { changeItem } from '@sotto/core/edit/project'
import { durationOf } from '@sotto/core/edit/timeline'
import { useAtomValue } from 'jotai'
import { StyleSheet } from 'react-native'
import SliderRow from '../../../components/ui/SliderRow'
import Text from '../../../components/ui/Text'
import { store } from '../../../state'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, clock, commitEdit, editAtom, previewEdit } from '../state'
import LookTiles from './LookTiles'
import { audition } from './playhead'
import { tileProject } from './tileProject'

const LENGTH_MS = { step: 100, max: 5000 }
const MARGIN_MS = 300
const TILE_FRAME = 6

function variantOf (project, type) {
  const plain = tileProject(project, clock.now())
  return { project: type ? addToLane(plain, 'effects', { type, durationMs: DEFAULT_EFFECT_MS }, 0) : plain, frameNumber: TILE_FRAME }
}

function playEffect (id) {
  const { effects, clips } = store.get(editAtom)
  const effect = effects.find((item) => item.id === id)
  if (!effect) return
  const toMs = Math.min(effect.atMs + effect.durationMs + MARGIN_MS, durationOf(clips))
  audition({ fromMs: effect.atMs - MARGIN_MS, toMs, restMs: effect.atMs })
}

/** The first choice adds an effect with this `id` at the playhead, and later ones change it. */
export default function EffectSheet ({ id }) {
  const effect = useAtomValue(editAtom).effects.find((item) => item.id === id)
  const choose = (type) => applyEdit((project) => setEffect(project, { id, type }, clock.now())) && playEffect(id)
  function settle () {
    commitEdit()
    playEffect(id)
  }
  return (
    <ToolSheet title='Effects'>
      <SheetBody>
        <LookTiles label='Effect' catalogue={EFFECTS} value={effect?.type ?? null} variantOf={variantOf} onChoose={choose} />
        {!effect && <Text variant='detail' tone='muted' style={styles.hint}>Pick one to add it at the playhead.</Text>}
        {effect && (
          <SliderRow
            label='Length'
            value={effect.durationMs}
            valueText={`${(effect.durationMs / 1000).toFixed(1)} s`}
            min={LENGTH_MS.step}
            max={Math.max(LENGTH_MS.max, effect.durationMs)}
            step={LENGTH_MS.step}
            onChange={(durationMs) => previewEdit((project) => changeItem(project, 'effects', id, { durationMs }))}
            onSettle={settle}
          />
        )}
      </SheetBody>
    </ToolSheet>
  )
}

// As tall as the slider that takes its place, so the tiles hold still.
const styles = StyleSheet.create({ hint: { padding: 12, textAlign: 'center' } })
