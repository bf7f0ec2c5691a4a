import path from 'node:path'
import appConfig from '../app.config.js'

export default ({ projectRoot }) => appConfig({ projectRoot: path.dirname(projectRoot) })
