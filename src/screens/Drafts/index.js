import { FlashList } from '@shopify/flash-list'
import { sum } from '@sotto/core/numbers'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { FROM_THE_TOP } from '../../components/PagedList'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import BlankState from '../../components/ui/BlankState'
import IconButton from '../../components/ui/IconButton'
import Text from '../../components/ui/Text'
import { folderSize } from '../../device/files'
import { pickFromLibrary } from '../../device/library'
import { beginPhotoPost } from '../../drafts/begin'
import { draftPath, listDrafts } from '../../drafts/store'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import { openMenu } from '../../utils/dialogs'
import { formatSize } from '../../utils/format'
import { newId } from '../../utils/newId'
import { notifyFailure } from '../../utils/notify'
import DraftRow from './components/DraftRow'

const withSize = async (draft) => ({ ...draft, bytes: await folderSize(draftPath(draft.id)) + JSON.stringify(draft).length })

const draftsQuery = { queryKey: ['drafts'], queryFn: async () => Promise.all((await listDrafts()).map(withSize)), gcTime: 0 }

async function newPhotoPost () {
  const [photo] = await pickFromLibrary({ types: ['images'] })
  if (photo) router.push(`/editor/${await beginPhotoPost(photo)}`)
}

const STARTS = [
  { title: 'New Vibe', icon: 'film-outline', onPress: () => router.push(`/editor/${newId()}`) },
  { title: 'New photo post', icon: 'image-outline', onPress: () => newPhotoPost().catch(notifyFailure) }
]

const EMPTY = { icon: 'film-outline', title: 'No drafts yet', message: 'Every edit is saved here as you make it.', actions: STARTS }

const offerStarts = () => openMenu({ title: 'New draft', choices: STARTS.map(({ title, ...start }) => ({ label: title, ...start })) })

function DraftList ({ drafts }) {
  if (!drafts.length) return <BlankState {...EMPTY} />
  const note = `Drafts take ${formatSize(sum(drafts.map((draft) => draft.bytes)))}. They stay on this device until you delete them.`
  return (
    <FlashList
      data={drafts}
      keyExtractor={(draft) => draft.id}
      renderItem={({ item }) => <DraftRow draft={item} />}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListHeaderComponent={<Text variant='detail' tone='muted' style={styles.note}>{note}</Text>}
    />
  )
}

export default function Drafts () {
  const query = useQuery(useWhileFocused(draftsQuery))
  return (
    <Screen title='Drafts' right={<IconButton icon='add' size={28} label='New draft' onPress={offerStarts} />}>
      {query.data ? <DraftList drafts={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ note: { padding: 16, paddingBottom: 8 } })
