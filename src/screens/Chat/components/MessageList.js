import { useAtomValue } from 'jotai'
import { useEffect, useMemo, useRef, useState } from 'react'
import { FlatList, ScrollView, View } from 'react-native'
import MediaViewer from '../../../components/MediaViewer'
import QueryFallback from '../../../components/QueryFallback'
import BlankState from '../../../components/ui/BlankState'
import IconButton from '../../../components/ui/IconButton'
import Spinner from '../../../components/ui/Spinner'
import Text from '../../../components/ui/Text'
import { useTypingNote } from '../../../hooks/useTypingNote'
import { messageOutbox } from '../../../outbox/messages'
import { themedStyles } from '../../../theme'
import { useReadReceipt } from '../hooks/useReadReceipt'
import { rowsOf } from '../rows'
import MessageRow from './MessageRow'

const NEAR_LATEST_PX = 60

// New messages push the list along only for a reader who is at its end.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST_PX }

const EMPTY = { icon: 'chatbubble-ellipses-outline', title: 'Say hello', message: 'Write a message, or hold the microphone and speak.' }

const showLatest = (list) => list.current?.scrollToOffset({ offset: 0 })

function TypingNote ({ chat }) {
  const styles = useStyles()
  return <Text aria-live='polite' variant='caption' tone='accentText' numberOfLines={1} style={styles.typing}>{useTypingNote(chat)}</Text>
}

function useRows (chat, history, myId) {
  const outbox = useAtomValue(messageOutbox.entriesAtom)
  return useMemo(() => rowsOf({
    messages: history.data?.pages.flatMap((page) => page.items) ?? [],
    entries: outbox.filter((entry) => entry.conversationId === chat.id),
    myId
  }), [chat.id, history.data, outbox, myId])
}

function Thread ({ chat, history: { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage }, rows, myId }) {
  const styles = useStyles()
  const list = useRef(null)
  const [isAtLatest, setAtLatest] = useState(true)
  const [viewed, setViewed] = useState(null)
  const unread = rows.filter(({ isMine, message }) => !isMine && !message.readBy.includes(myId))
  useReadReceipt(chat.id, isAtLatest && unread[0]?.message.id)

  const justSentId = rows[0].message.entry?.id
  useEffect(() => { if (justSentId) showLatest(list) }, [justSentId])

  return (
    <>
      <FlatList
        ref={list}
        inverted
        role='log'
        aria-label='Messages'
        tabIndex={0}
        data={rows}
        renderItem={({ item: { key, ...row } }) => <MessageRow {...row} isGroup={chat.type === 'group'} onView={setViewed} />}
        initialNumToRender={20}
        maintainVisibleContentPosition={HOLD_POSITION}
        keyboardDismissMode='interactive'
        keyboardShouldPersistTaps='handled'
        onScroll={({ nativeEvent }) => setAtLatest(nativeEvent.contentOffset.y < NEAR_LATEST_PX)}
        onEndReached={hasNextPage && !isFetching ? () => fetchNextPage() : undefined}
        onEndReachedThreshold={1}
        ListHeaderComponent={<TypingNote chat={chat} />}
        ListFooterComponent={isFetchingNextPage ? <Spinner label='Loading earlier messages' /> : null}
      />
      {!isAtLatest && (
        <IconButton icon='chevron-down' label='Go to the latest' badge={unread.length} onPress={() => showLatest(list)} style={styles.latest} />
      )}
      {viewed && <MediaViewer mediaKey={viewed.key} kind={viewed.type === 'video' ? 'video' : 'photo'} onClose={() => setViewed(null)} />}
    </>
  )
}

export default function MessageList ({ chat, history, myId }) {
  const styles = useStyles()
  const rows = useRows(chat, history, myId)
  const blank = history.data ? <BlankState {...EMPTY} /> : <QueryFallback query={history} />
  return (
    <View style={styles.list}>
      {rows.length
        ? <Thread chat={chat} history={history} rows={rows} myId={myId} />
        : <ScrollView contentContainerStyle={styles.blank}>{blank}<TypingNote chat={chat} /></ScrollView>}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  list: { flex: 1 },
  blank: { flexGrow: 1 },
  typing: { minHeight: 20, paddingHorizontal: 16 },
  latest: { position: 'absolute', right: 12, bottom: 12, backgroundColor: theme.raised, boxShadow: theme.shadow }
}))
