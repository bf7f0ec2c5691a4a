export { default } from '../../../src/screens/Rooms'
