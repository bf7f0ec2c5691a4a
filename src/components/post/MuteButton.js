import { useAtom } from 'jotai'
import { isMutedAtom } from '../../state'
import IconButton from '../ui/IconButton'

export default function MuteButton () {
  const [isMuted, setMuted] = useAtom(isMutedAtom)
  const look = isMuted ? { icon: 'volume-mute', label: 'Unmute' } : { icon: 'volume-high', label: 'Mute' }
  return <IconButton isOnMedia size={20} {...look} onPress={() => setMuted(!isMuted)} />
}
