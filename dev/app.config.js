import appConfig from '../app.config.js'

export default ({ projectRoot }) => appConfig({ projectRoot, base: '..' })
