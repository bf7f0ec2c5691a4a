import { OVERLAY_SCALE } from '@sotto/core/edit/overlays'
import { changeItem } from '@sotto/core/edit/project'
import { useAtomValue } from 'jotai'
import { useEffect } from 'react'
import { ScrollView } from 'react-native'
import SliderRow from '../../../components/ui/SliderRow'
import ToolSheet from '../components/ToolSheet'
import { closeSheet, commitEdit, previewEdit, projectAtom, selectionAtom } from '../state'
import { useOverlayInView } from './playhead'

const percent = (value) => `${Math.round(100 * value)}%`

const SLIDERS = {
  x: { label: 'Across', max: 1, step: 0.01, describe: percent },
  y: { label: 'Down', max: 1, step: 0.01, describe: percent },
  scale: { label: 'Size', ...OVERLAY_SCALE, step: 0.05, describe: percent },
  // The slider takes a value of 0 for no value and shows its minimum, so this one counts from there.
  rotation: { label: 'Angle', origin: -180, max: 360, step: 5, describe: (degrees) => `${Math.round(degrees)}°` }
}

/** What dragging, pinching and turning do, as sliders and buttons. It follows the selection from one overlay to another. */
export default function ArrangeSheet ({ id: firstId }) {
  const id = useAtomValue(selectionAtom)?.id ?? firstId
  const overlay = useAtomValue(projectAtom).overlays.find((item) => item.id === id)
  useOverlayInView(id)
  useEffect(() => { if (!overlay) closeSheet() }, [overlay])
  return (
    <ToolSheet title='Arrange'>
      <ScrollView>
        {overlay && Object.entries(SLIDERS).map(([field, { describe, origin = 0, ...slider }]) => (
          <SliderRow
            key={field}
            value={overlay[field] - origin}
            valueText={describe(overlay[field])}
            onChange={(value) => previewEdit((project) => changeItem(project, 'overlays', id, { [field]: value + origin }))}
            onSettle={commitEdit}
            {...slider}
          />
        ))}
      </ScrollView>
    </ToolSheet>
  )
}
