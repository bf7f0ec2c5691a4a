import sql from 'sql-template-tag'
import { canSeePost } from '../../access/posts.js'
import { found } from '../../errors.js'

export const requireVisiblePost = async (db, viewer, id) =>
  found(await db.row(sql`select from posts post where post.id = ${id} and ${canSeePost(viewer)}`))
