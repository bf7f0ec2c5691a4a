import { grantMediaCookie } from '../../http/authenticate.js'
import { operation } from '../../http/operation.js'
import { readMe } from './_present.js'

export default operation({
  route: 'GET /me',
  run ({ db, userId, request, reply }) {
    grantMediaCookie(reply, request.session)
    return readMe(db, userId)
  }
})
