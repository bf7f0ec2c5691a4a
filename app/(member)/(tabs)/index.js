export { default } from '../../../src/screens/Feed'
