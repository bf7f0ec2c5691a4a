import { itemOf } from '@sotto/core/edit/project'
import { spanOf } from '@sotto/core/edit/spans'
import { clamp } from '@sotto/core/numbers'
import { atom, useAtomValue } from 'jotai'
import { useEffect, useRef, useState } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import { historyAtom, projectAtom, selectionAtom } from '../state'
import Backdrop from './Backdrop'
import LaneItem from './LaneItem'
import { rowsOf } from './rows'
import { Scrolling } from './Scrolling'
import { BAR_HEIGHT, boxOf, CLIPPED, ROW_HEIGHT } from './sizes'
import ToolLanes from './ToolLanes'
import TrimFrame from './TrimFrame'
import { isInView, scaleAtom, viewAtom } from './view'

// From the last finished edit, so that an item keeps its row while it is dragged.
const rowsAtom = atom((get) => rowsOf(get(historyAtom).present, get(scaleAtom)))

const isChosen = (selection, list, id) => selection?.list === list && (list === 'music' || selection.id === id)

const selectedRowAtom = atom((get) =>
  get(rowsAtom).findIndex(({ lane, entries }) => entries.some(({ id }) => isChosen(get(selectionAtom), lane.list, id))))

function ItemRows () {
  const [project, rows] = [useAtomValue(projectAtom), useAtomValue(rowsAtom)]
  const [view, selection] = [useAtomValue(viewAtom), useAtomValue(selectionAtom)]
  const items = rows.flatMap(({ lane, entries }, row) => entries.flatMap(({ id, title }) => {
    const item = itemOf(project, { list: lane.list, id })
    if (!item) return []
    const place = { top: row * ROW_HEIGHT, ...spanOf(project, { list: lane.list, id }) }
    return { lane, id, title, item, asset: project.assets[item.assetId], isSelected: isChosen(selection, lane.list, id), ...place }
  }))
  const selected = items.find((item) => item.isSelected)
  return (
    <View style={[styles.rows, { height: rows.length * ROW_HEIGHT }]}>
      <Scrolling>
        {rows.map(({ lane }, row) => lane !== rows[row - 1]?.lane && (
          <Icon key={lane.name} name={lane.icon} size={18} tone='muted' style={[styles.icon, { top: row * ROW_HEIGHT }]} />
        ))}
        {items.map((item) => (item.isSelected || isInView(view, item)) && <LaneItem key={item.id} {...item} view={view} />)}
        {selected && (
          <TrimFrame
            list={selected.lane.list}
            id={selected.id}
            box={{ ...boxOf(selected, view.scale), top: selected.top + (ROW_HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT }}
          />
        )}
      </Scrolling>
    </View>
  )
}

/** Everything under the filmstrip. It scrolls up and down, and keeps the selection in sight. */
export default function Lanes () {
  const selectedRow = useAtomValue(selectedRowAtom)
  const [scroller, scrolledY] = [useRef(), useRef(0)]
  const [height, setHeight] = useState(0)
  useEffect(() => {
    const top = selectedRow * ROW_HEIGHT
    if (height && top >= 0) scroller.current.scrollTo({ y: clamp(scrolledY.current, top + ROW_HEIGHT - height, top), animated: false })
  }, [selectedRow, height, scroller, scrolledY])
  return (
    <ScrollView
      ref={scroller}
      role='group'
      aria-label='Lanes'
      bounces={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => { scrolledY.current = nativeEvent.contentOffset.y }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.lanes}
    >
      <Backdrop />
      <ItemRows />
      <ToolLanes />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  lanes: { flexGrow: 1, ...CLIPPED, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  rows: { pointerEvents: 'box-none' },
  icon: { position: 'absolute', left: -44, lineHeight: ROW_HEIGHT }
})
