import { idParams, operation } from '../../http/operation.js'
import { readRoom } from './_present.js'

export default operation({
  route: 'GET /rooms/:id',
  params: idParams('id'),
  run: ({ db, userId, params }) => readRoom(db, userId, params.id)
})
