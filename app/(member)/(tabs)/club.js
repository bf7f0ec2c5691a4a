export { default } from '../../../src/screens/Club'
