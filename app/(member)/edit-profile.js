export { default } from '../../src/screens/EditProfile'
