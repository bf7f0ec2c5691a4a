import { useMutation } from '@tanstack/react-query'
import { getDocumentAsync } from 'expo-document-picker'
import { useAtomValue } from 'jotai'
import { ScrollView } from 'react-native'
import IconDisc from '../../../../components/ui/IconDisc'
import Row from '../../../../components/ui/Row'
import Spinner from '../../../../components/ui/Spinner'
import { pickFromLibrary } from '../../../../device/library'
import { store } from '../../../../state'
import { notifyFailure } from '../../../../utils/notify'
import { draftIdAtom, projectAtom } from '../../state'
import { importSoundFile, importVideoSound } from '../importSound'

async function pickAudio () {
  const { assets } = await getDocumentAsync({ type: ['audio/*', 'application/ogg'], base64: false })
  return assets?.map(({ name, ...picked }) => ({ ...picked, fileName: name })) ?? []
}

const pickVideo = () => pickFromLibrary({ types: ['videos'] })

const WAYS = [
  { title: 'Audio file', detail: 'MP3, M4A, WAV, FLAC or Opus', icon: 'document-outline', pick: pickAudio, bring: importSoundFile },
  { title: 'Sound of a video', detail: 'Its picture stays on this device', icon: 'film-outline', pick: pickVideo, bring: importVideoSound }
]

const currentMusic = () => `${store.get(draftIdAtom)}/${store.get(projectAtom).music?.assetId}`

export default function OwnSound ({ onUse }) {
  const draftId = useAtomValue(draftIdAtom)
  const reading = useMutation({ mutationFn: ({ bring, picked }) => bring(draftId, picked), gcTime: 0 })

  async function choose ({ pick, bring }) {
    const [picked] = await pick()
    if (!picked) return
    const before = currentMusic()
    const asset = await reading.mutateAsync({ bring, picked })
    // A long file is still used after the sheet has closed, unless the user has moved on to other music or another draft.
    if (currentMusic() === before) onUse(asset)
  }

  if (reading.isPending) return <Spinner label='Reading the sound' />
  return (
    <ScrollView>
      {WAYS.map(({ title, detail, icon, ...way }) => (
        <Row
          key={title}
          hasChevron
          label={title}
          title={title}
          detail={detail}
          leading={<IconDisc icon={icon} />}
          onPress={() => choose(way).catch(notifyFailure)}
        />
      ))}
    </ScrollView>
  )
}
