export { default } from '../../../src/screens/ChatNew'
