export { default } from '../../../src/screens/Settings/DeletedOriginals'
