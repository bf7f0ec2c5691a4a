export { default } from '../../../src/screens/Settings/BlockedUsers'
