export { default } from '../../src/screens/Circles'
