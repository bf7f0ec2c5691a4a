import { router } from 'expo-router'
import Avatar from './Avatar'
import Row from './ui/Row'

/** A member in a list. It opens their profile unless given another `onPress`. */
export default function PersonRow ({ user, ...props }) {
  return (
    <Row
      title={user.displayName}
      detail={`@${user.handle}`}
      label={`${user.displayName}, @${user.handle}`}
      leading={<Avatar user={user} />}
      onPress={() => router.push(`/user/${user.handle}`)}
      {...props}
    />
  )
}
