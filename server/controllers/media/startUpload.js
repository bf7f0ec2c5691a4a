import { operation } from '../../http/operation.js'
import { answerTus } from '../../media/uploads.js'

export default operation({
  route: 'POST /media',
  status: 201,
  async run (context) {
    const { headers } = await answerTus(context)
    return { key: headers.get('Location').split('/').at(-1) }
  }
})
