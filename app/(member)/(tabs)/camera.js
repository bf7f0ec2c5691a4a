export { default } from '../../../src/screens/Camera'
