export { default } from '../src/screens/NotFound'
