import { removeFromLane } from '@sotto/core/edit/operations/lanes'
import { setOverlay } from '@sotto/core/edit/operations/looks'
import { useAtomValue } from 'jotai'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { store } from '../../../state'
import { SWATCHES } from '../../../theme/looks'
import ToolSheet from '../components/ToolSheet'
import { clock, commitEdit, previewEdit, projectAtom } from '../state'
import { useOverlayInView } from './playhead'
import SheetInput from './SheetInput'
import TextStyles from './TextStyles'

const FIRST_STYLE = { font: 'classic', color: SWATCHES.White, align: 'center', plate: 'none' }

// A run of typing is one undo step, and is saved when it pauses.
const TYPING_PAUSE_MS = 800

function TextForm ({ id }) {
  const saved = useAtomValue(projectAtom).overlays.find((item) => item.id === id)
  // Blank text is never in the project, so its style and place wait here.
  const [blank, setBlank] = useState({ id, type: 'text', content: '', style: FIRST_STYLE })
  const text = saved ?? blank
  useOverlayInView(id)

  useEffect(() => {
    const typed = store.get(projectAtom)
    const timer = setTimeout(() => store.get(projectAtom) === typed && commitEdit(), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text.content])
  useEffect(() => commitEdit, [])

  function change (changes) {
    const next = { ...text, ...changes }
    if (next.content.trim()) return previewEdit((project) => setOverlay(project, next, clock.now()))
    setBlank(next)
    if (saved) previewEdit((project) => removeFromLane(project, 'overlays', id))
  }

  function restyle (changes) {
    commitEdit()
    change({ style: { ...text.style, ...changes } })
    commitEdit()
  }

  return (
    <>
      <SheetInput
        label='Your text'
        value={text.content}
        multiline
        autoFocus={!saved}
        onChangeText={(content) => change({ content })}
        onBlur={commitEdit}
        style={styles.input}
      />
      <TextStyles value={text.style} onChange={restyle} />
    </>
  )
}

/** Edits the text with this `id`, which joins the project at the playhead with its first letter. */
export default function TextSheet ({ id }) {
  return <ToolSheet title='Text'><TextForm key={id} id={id} /></ToolSheet>
}

const styles = StyleSheet.create({ input: { height: 58, textAlignVertical: 'top' } })
