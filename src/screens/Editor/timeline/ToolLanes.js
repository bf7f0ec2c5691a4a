import { FILTERS } from '@sotto/core/edit/filters'
import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import Touchable from '../../../components/ui/Touchable'
import { durationAtom, historyAtom } from '../state'
import { toolsFor } from '../tools'
import Bar from './Bar'
import { onTap } from './drag'
import { Scrolling } from './Scrolling'
import { ROW_HEIGHT } from './sizes'
import { scaleAtom } from './view'

const NARROWEST_PX = 144

const lanesOf = ({ filter, background, music, takes }) => [
  filter && { toolId: 'filters', color: 'look', icon: 'color-filter', title: `Filter: ${FILTERS[filter].label}` },
  background && {
    toolId: 'background',
    color: 'look',
    icon: 'color-fill',
    title: `Background ${background.type === 'image' ? 'photo' : 'colour'}`
  },
  !music && { toolId: 'music', color: 'vacant', icon: 'musical-notes', title: 'Add music' },
  !takes.length && { toolId: 'voiceover', color: 'vacant', icon: 'mic', title: 'Add a voiceover' }
].filter(Boolean)

/** Rows that open a tool: the looks that apply to the whole Vibe, and the sound that it doesn't have yet. */
export default function ToolLanes () {
  const project = useAtomValue(historyAtom).present
  const box = { left: 0, width: Math.max(NARROWEST_PX, useAtomValue(durationAtom) * useAtomValue(scaleAtom)) }
  const lanes = lanesOf(project)
  const open = (toolId) => onTap(() => toolsFor(project, null).find((tool) => tool.id === toolId).onPress())
  return (
    <View style={[styles.lanes, { height: lanes.length * ROW_HEIGHT }]}>
      <Scrolling>
        {lanes.map(({ toolId, ...look }) => (
          <Touchable key={toolId} label={look.title} onPress={open(toolId)} style={[styles.lane, box]}>
            <Bar box={box} {...look} />
          </Touchable>
        ))}
      </Scrolling>
    </View>
  )
}

const styles = StyleSheet.create({
  lanes: { pointerEvents: 'box-none' },
  lane: { height: ROW_HEIGHT, justifyContent: 'center' }
})
