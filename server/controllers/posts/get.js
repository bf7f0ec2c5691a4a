import { idParams, operation } from '../../http/operation.js'
import { readPost } from './_present.js'

export default operation({
  route: 'GET /posts/:id',
  params: idParams('id'),
  run: ({ db, userId, params }) => readPost(db, userId, params.id)
})
