export { default } from '../../../src/screens/RoomSettings/NewRoom'
