import { operation } from '../../http/operation.js'
import { TUS_SUPPORT } from '../../media/uploads.js'

export default operation({
  route: 'OPTIONS /media',
  config: { isPublic: true, cors: { strictPreflight: false, preflightContinue: true } },
  run ({ reply }) {
    reply.headers(TUS_SUPPORT)
  }
})
