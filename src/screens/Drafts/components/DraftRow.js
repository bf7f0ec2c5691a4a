import { durationOf } from '@sotto/core/edit/timeline'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import AssetStill from '../../../components/AssetStill'
import Icon from '../../../components/ui/Icon'
import IconButton from '../../../components/ui/IconButton'
import Row from '../../../components/ui/Row'
import { deleteDraft } from '../../../drafts/store'
import { useChange } from '../../../hooks/useChange'
import { RADIUS, themedStyles } from '../../../theme'
import { askToConfirm, openMenu } from '../../../utils/dialogs'
import { formatAge, formatCount, formatDuration, formatSize } from '../../../utils/format'

function titleOf ({ project, details }) {
  if (details?.caption) return details.caption
  const makers = new Set(Object.values(project.assets).filter((asset) => asset.origin === 'post').map((asset) => asset.name))
  if (makers.size) return `Remix of ${[...makers].join(', ')}`
  return project.kind === 'photo' ? 'Photo post' : 'Vibe'
}

function detailOf ({ project: { kind, clips }, bytes, updatedAt, postedAt }) {
  const contents = kind === 'photo' ? [] : [formatDuration(durationOf(clips)), formatCount(clips.length, 'clip')]
  return `${[...contents, formatSize(bytes)].join(' · ')}\n${postedAt ? `Posted ${formatAge(postedAt)}` : `Edited ${formatAge(updatedAt)}`}`
}

function Cover ({ draft: { id, project } }) {
  const styles = useStyles()
  const [clip] = project.clips
  return (
    <View style={styles.cover}>
      <Icon name={project.kind === 'photo' ? 'image-outline' : 'film-outline'} tone='muted' />
      {clip && <AssetStill key={id} draftId={id} asset={project.assets[clip.assetId]} ms={clip.inMs} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

export default function DraftRow ({ draft }) {
  const title = titleOf(draft)
  const removal = useChange(deleteDraft)
  const open = () => router.push(`/editor/${draft.id}`)

  async function confirmDelete () {
    const message = `Its edit and recordings will be erased from this device.${draft.postedAt ? ' The post stays up.' : ''}`
    if (await askToConfirm({ title: 'Delete this draft?', message, verb: 'Delete' })) removal.mutate(draft.id)
  }

  const showMenu = () => openMenu({
    title,
    choices: [
      { label: draft.postedAt ? 'Edit and post again' : 'Keep editing', icon: 'cut-outline', onPress: open },
      { label: 'Delete draft', icon: 'trash-outline', isDestructive: true, onPress: confirmDelete }
    ]
  })

  const menuButton = <IconButton icon='ellipsis-horizontal' tone='muted' label={`Options for ${title}`} onPress={showMenu} />
  const cover = <Cover draft={draft} />
  return <Row title={title} detail={detailOf(draft)} leading={cover} trailing={menuButton} onPress={open} onLongPress={showMenu} />
}

const useStyles = themedStyles((theme) => ({
  cover: {
    width: 60,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface
  }
}))
