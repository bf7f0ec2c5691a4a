import { pageQuery, toPage } from '../../db/paging.js'
import { idParams, operation } from '../../http/operation.js'
import { listRoomMedia } from './_media.js'
import { assertEnters } from './_present.js'

export default operation({
  route: 'GET /rooms/:id/media',
  params: idParams('id'),
  query: pageQuery,
  async run ({ db, userId, params, query }) {
    await assertEnters(db, userId, params.id)
    return toPage(await listRoomMedia(db, userId, params.id, query.cursor))
  }
})
