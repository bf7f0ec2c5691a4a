import sql from 'sql-template-tag'
import { idParams, operation } from '../../http/operation.js'
import { discardMedia } from '../../media/attachments.js'

export default operation({
  route: 'DELETE /media/:key',
  params: idParams('key'),
  run: ({ db, userId, params }) => db.transaction((tx) =>
    discardMedia(tx, sql`key = ${params.key} and owner_id = ${userId} and attached_id is null`))
})
