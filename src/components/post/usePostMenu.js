import { useState } from 'react'
import { useMyId } from '../../hooks/useMyId'
import { openMenu } from '../../utils/dialogs'
import { reportChoice } from '../reportChoice'
import DeletePostSheet from './DeletePostSheet'
import EditPostSheet from './EditPostSheet'

/** The menu of any post on a screen. The screen draws `sheet`, which outlives a row that scrolls away. */
export function usePostMenu ({ onDeleted } = {}) {
  const myId = useMyId()
  const [open, setOpen] = useState(null)
  const askToDelete = (post) => setOpen({ Sheet: DeletePostSheet, post })
  const edit = (post) => setOpen({ Sheet: EditPostSheet, post })

  function showMenu (post, firstChoices = []) {
    const isMine = post.authorId === myId
    openMenu({
      title: `Post by @${post.author.handle}`,
      choices: [
        ...firstChoices,
        isMine && !post.isWithheld && { label: 'Edit post', icon: 'create-outline', onPress: () => edit(post) },
        !isMine && reportChoice('post', post.id),
        post.canModerate && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => askToDelete(post) }
      ]
    })
  }

  return { showMenu, askToDelete, sheet: open && <open.Sheet post={open.post} onClose={() => setOpen(null)} onDeleted={onDeleted} /> }
}
