import { furnish } from '../helpers/furnish.js'
import { startTestServer } from '../helpers/server.js'

// Forked by a phone test, since the server can't run inside Jest. It ends when the test lets go of it.
const server = await startTestServer()
process.once('disconnect', server.stop)
process.send(await furnish(server, 'phone_with_long_tag'))
