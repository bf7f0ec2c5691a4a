export { default } from '../../../src/screens/Settings/DeleteAccount'
