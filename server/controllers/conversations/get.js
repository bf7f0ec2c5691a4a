import { idParams, operation } from '../../http/operation.js'
import { readChat } from './_present.js'

export default operation({
  route: 'GET /conversations/:id',
  params: idParams('id'),
  run: (context) => readChat(context, context.params.id)
})
