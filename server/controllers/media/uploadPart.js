import { idParams, operation } from '../../http/operation.js'
import { answerTus } from '../../media/uploads.js'

export default operation({
  route: 'PATCH /media/:key',
  params: idParams('key'),
  async run (context) {
    await answerTus(context)
  }
})
