export { default } from '../../../src/screens/Chats'
