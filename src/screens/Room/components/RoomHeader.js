import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { joinRoom, setRoomFollowed } from '../../../api/rooms'
import ChangeButton from '../../../components/ChangeButton'
import Button from '../../../components/ui/Button'
import IconDisc from '../../../components/ui/IconDisc'
import ProgressBar from '../../../components/ui/ProgressBar'
import Text from '../../../components/ui/Text'
import { formatCount } from '../../../utils/format'

const KINDS = { private: { icon: 'lock-closed-outline', name: 'Private' }, public: { icon: 'globe-outline', name: 'Public' } }

function VisitorActions ({ room: { id, myStatus, isFollowed } }) {
  const follow = isFollowed ? { icon: 'checkmark', title: 'Following' } : { icon: 'add', title: 'Follow room' }
  return (
    <>
      {myStatus !== 'removed' && (
        <ChangeButton title={myStatus === 'invited' ? 'Accept invite' : 'Join room'} change={() => joinRoom(id)} style={styles.action} />
      )}
      <ChangeButton kind='tinted' {...follow} change={() => setRoomFollowed(id, !isFollowed)} style={styles.action} />
    </>
  )
}

function MemberActions ({ room: { id, myRights, requestCount }, upload: { pick, isPending } }) {
  const members = requestCount ? { kind: 'tinted', title: formatCount(requestCount, 'request') } : { kind: 'neutral', title: 'Members' }
  return (
    <>
      {myRights.post && <Button isCompact icon='add' title='Add media' isBusy={isPending} onPress={pick} style={styles.action} />}
      <Button isCompact icon='people-outline' {...members} onPress={() => router.push(`/room/${id}/members`)} style={styles.action} />
    </>
  )
}

export default function RoomHeader ({ room, upload }) {
  const { icon, name } = KINDS[room.visibility]
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <IconDisc icon={icon} size={56} />
        <View style={styles.action}>
          <Text role='heading' aria-level={2} variant='title' style={styles.name}>{room.name}</Text>
          <Text variant='detail' tone='muted'>{name} · {formatCount(room.memberCount, 'member')}</Text>
        </View>
      </View>
      {Boolean(room.description) && <Text>{room.description}</Text>}
      <View style={styles.actions}>{room.myRole ? <MemberActions room={room} upload={upload} /> : <VisitorActions room={room} />}</View>
      {upload.isPending && <ProgressBar label='Adding media' value={upload.progress} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: 12, padding: 16, paddingBottom: 4 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { textAlign: 'left' },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 }
})
