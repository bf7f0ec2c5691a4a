import { assetOfTrack } from '@sotto/core/edit/operations/music'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { musicQuery } from '../../../../api/music'
import { remixableQuery } from '../../../../api/remixable'
import PagedList from '../../../../components/PagedList'
import Chip from '../../../../components/ui/Chip'
import { assetOfPost } from '../../../../drafts/assets'
import { store } from '../../../../state'
import { formatDuration } from '../../../../utils/format'
import ToolSheet from '../../components/ToolSheet'
import { clock, closeSheet } from '../../state'
import { auditionAtom } from '../state'
import OwnSound from './OwnSound'
import ShelfFallback from './ShelfFallback'
import SoundRow from './SoundRow'

const NO_VIBES = { title: 'No Vibes to borrow from', message: 'Vibes that allow remixing show up here.' }

const detailOf = ({ durationSec }, ...facts) => [formatDuration(durationSec * 1000), ...facts].filter(Boolean).join(' · ')

function Tracks ({ mood, onUse }) {
  const query = useQuery(musicQuery)
  return (
    <ScrollView>
      {query.data?.filter((track) => !mood || track.mood === mood).map((track) => (
        <SoundRow key={track.id} asset={assetOfTrack(track)} detail={detailOf(track, track.mood, track.bpm && `${track.bpm} BPM`)} onUse={onUse} />
      )) ?? <ShelfFallback query={query} />}
    </ScrollView>
  )
}

function Vibes ({ onUse }) {
  const query = useInfiniteQuery(remixableQuery)
  const draw = ({ item }) => <SoundRow asset={assetOfPost(item)} thumbKey={item.thumbKey} detail={detailOf(item, item.caption)} onUse={onUse} />
  return <PagedList query={query} renderItem={draw} ListEmptyComponent={<ShelfFallback query={query} {...NO_VIBES} />} />
}

const SHELVES = [
  { title: 'All', Shelf: Tracks },
  { title: 'Yours', icon: 'folder-open-outline', Shelf: OwnSound },
  { title: 'Vibes', icon: 'repeat', Shelf: Vibes }
]

function endAudition () {
  if (store.get(auditionAtom)) clock.pause()
  store.set(auditionAtom, null)
}

export default function MusicBrowser ({ onUse }) {
  const moods = new Set(useQuery(musicQuery).data?.map((track) => track.mood))
  const shelves = [...SHELVES, ...Array.from(moods, (mood) => ({ title: mood, mood, Shelf: Tracks }))]
  const [shown, setShown] = useState(0)
  const { Shelf, mood } = shelves[shown]
  useEffect(() => endAudition, [])

  // With a track highlighted, the tick reads as "this one".
  function done () {
    if (store.get(auditionAtom)) onUse(store.get(auditionAtom))
    closeSheet()
  }

  return (
    <ToolSheet title='Music' onDone={done}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar}>
        <View role='radiogroup' aria-label='Kinds of music' style={styles.chips}>
          {shelves.map(({ title, icon }, at) => (
            <Chip key={at} title={title} icon={icon} isSelected={at === shown} onPress={() => setShown(at)} />
          ))}
        </View>
      </ScrollView>
      <Shelf key={shown} mood={mood} onUse={onUse} />
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: 16 }
})
