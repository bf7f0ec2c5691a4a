import { FRAME } from '@sotto/core/edit/format'
import { panesOf } from '@sotto/core/edit/layout'
import { itemOf } from '@sotto/core/edit/project'
import { useAtomValue } from 'jotai'
import Button from '../../../components/ui/Button'
import SliderRow from '../../../components/ui/SliderRow'
import ChoiceTiles from '../components/ChoiceTiles'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, commitEdit, previewEdit, projectAtom } from '../state'
import FramePicture from './FramePicture'
import { changePart, placeOf } from './parts'

const FIT_LABELS = { contain: 'Fit', cover: 'Fill' }

const isCropped = ({ crop }) => Math.min(crop.width, crop.height) < 0.995

const fitAll = (fit) => applyEdit((project) => ({ ...project, clips: project.clips.map((clip) => ({ ...clip, fit })) }))

function Position ({ clip, part }) {
  return (
    <SliderRow
      label={placeOf(clip, part) ?? 'Position'}
      value={part.focus}
      valueText={part.focus === 0.5 ? 'Centred' : `${Math.round(part.focus * 100)}%`}
      max={1}
      step={0.05}
      onChange={(focus) => previewEdit(changePart(clip, part, { focus }))}
      onSettle={commitEdit}
    />
  )
}

export default function FrameSheet ({ selection }) {
  const project = useAtomValue(projectAtom)
  const clip = itemOf(project, selection)
  const panesFor = (framed) => panesOf(framed, (part) => project.assets[part.assetId], FRAME)
  const cropped = panesFor(clip).filter(isCropped)
  const fits = Object.entries(FIT_LABELS).map(([fit, label]) => ({
    label,
    picture: <FramePicture areas={panesFor({ ...clip, fit }).map((pane) => pane.box)} />,
    isSelected: fit === clip.fit,
    onPress: () => applyEdit(changePart(clip, clip, { fit }))
  }))
  const spreadButton = <Button isCompact kind='plain' title='Apply to all' onPress={() => fitAll(clip.fit)} />
  const canSpread = !clip.partner && project.clips.some((other) => other.fit !== clip.fit)
  return (
    <ToolSheet title='Frame' accessory={canSpread && spreadButton}>
      <SheetBody hint={cropped.length ? 'Drag the picture to choose what shows.' : 'The whole picture shows.'}>
        {!clip.partner && <ChoiceTiles label='Framing' choices={fits} />}
        {cropped.map(({ part }) => <Position key={placeOf(clip, part) ?? 'alone'} clip={clip} part={part} />)}
      </SheetBody>
    </ToolSheet>
  )
}
