import { addClip } from '@sotto/core/edit/operations/addClip'
import { setMusic } from '@sotto/core/edit/operations/music'
import { emptyProject } from '@sotto/core/edit/project'
import { newId } from '../utils/newId'
import { assetOfPost, importAsset } from './assets'
import { saveDraft } from './store'

/* Each of these saves a new draft and gives its id. */

const begin = async (project, id = newId()) => (await saveDraft(id, { project })).id

export const beginRemix = async (post) => begin(addClip(emptyProject(), { id: newId(), asset: assetOfPost(post) }))

export const beginWithSound = async (post) => begin(setMusic(emptyProject(), assetOfPost(post)))

export async function beginPhotoPost (picked) {
  const id = newId()
  return begin(addClip(emptyProject('photo'), { id: newId(), asset: await importAsset(id, picked) }), id)
}
