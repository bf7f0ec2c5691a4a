import { router } from 'expo-router'
import { Rail, RailButton } from '../../../components/Rail'
import { notify } from '../../../utils/notify'

function lensTools ({ lens, lenses }, onLens) {
  const isDual = lens === 'dual'
  const flip = { icon: 'camera-reverse-outline', title: 'Flip', label: 'Flip camera' }
  const dual = { icon: isDual ? 'albums' : 'albums-outline', title: 'Dual', label: 'Dual camera', tone: isDual ? 'accent' : undefined }
  return [
    lenses.length > 1 && !isDual && { ...flip, onPress: () => onLens(lens === 'back' ? 'front' : 'back') },
    lenses.includes('dual') && { ...dual, role: 'switch', 'aria-checked': isDual, onPress: () => onLens(isDual ? 'back' : 'dual') }
  ]
}

function draftTools ({ project, startNew }) {
  function putAside () {
    startNew()
    notify('Your clips are in Drafts')
  }
  return [
    { icon: 'file-tray-outline', title: 'Drafts', onPress: () => router.push('/drafts') },
    project.clips.length > 0 && { icon: 'add-circle-outline', title: 'New', label: 'New Vibe', onPress: putAside }
  ]
}

export default function SideTools ({ camera, reel, recording, capture, onLens }) {
  const isIdleTab = reel.isTab && !recording.isBusy && !capture.isBusy
  const tools = [...lensTools(camera, onLens), ...isIdleTab ? draftTools(reel) : []].filter(Boolean)
  return <Rail style={!tools.length && { opacity: 0 }}>{tools.map((tool) => <RailButton key={tool.title} {...tool} />)}</Rail>
}
