import { itemOf } from '@sotto/core/edit/project'
import { partsOf } from '@sotto/core/edit/sources'
import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import SliderRow from '../../../components/ui/SliderRow'
import ToggleRow from '../../../components/ui/ToggleRow'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, commitEdit, previewEdit, projectAtom } from '../state'
import { changePart, placeOf } from './parts'

const LOUDEST = 4

function PartVolume ({ clip, part }) {
  const place = placeOf(clip, part)
  return (
    <View>
      <SliderRow
        label={place ?? 'Volume'}
        value={part.volume}
        valueText={part.muted ? 'Muted' : `${Math.round(part.volume * 100)}%`}
        max={Math.max(LOUDEST, part.volume)}
        step={0.05}
        onChange={(volume) => previewEdit(changePart(clip, part, { volume, muted: false }))}
        onSettle={commitEdit}
      />
      <ToggleRow
        title={place ? `Mute ${place.toLowerCase()}` : 'Mute'}
        isOn={part.muted}
        onChange={(muted) => applyEdit(changePart(clip, part, { muted }))}
      />
    </View>
  )
}

export default function VolumeSheet ({ selection }) {
  const project = useAtomValue(projectAtom)
  const clip = itemOf(project, selection)
  return (
    <ToolSheet title='Clip volume'>
      <SheetBody>
        {partsOf(clip).map((part, index) => project.assets[part.assetId].hasAudio && <PartVolume key={index} clip={clip} part={part} />)}
      </SheetBody>
    </ToolSheet>
  )
}
