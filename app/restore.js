export { default } from '../src/screens/Restore'
