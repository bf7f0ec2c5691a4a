export { default } from '../../../src/screens/Profile'
