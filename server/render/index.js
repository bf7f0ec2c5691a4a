import { withGateway } from '../media/gateway.js'
import { renderPhoto } from './photo.js'
import { withTasks } from './tasks.js'
import { renderVibe } from './vibe.js'

/**
 * Turns an edit into a post's `picture` and `thumbnail`. `sources` maps each id in the edit to its
 * stored file. A source that can't be used throws a Refusal that names it and the cause.
 */
export const render = ({ kind, signal, ...job }) => withTasks(signal, (tasks) => kind === 'photo'
  ? renderPhoto({ ...job, ...tasks })
  : withGateway((gateway) => renderVibe({ ...job, ...tasks, gateway })))
