export { default } from '../../../src/screens/Settings/SignOut'
