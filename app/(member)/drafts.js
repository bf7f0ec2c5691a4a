export { default } from '../../src/screens/Drafts'
