export { default } from '../../src/screens/Friends'
