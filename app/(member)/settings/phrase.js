export { default } from '../../../src/screens/Settings/RecoveryPhrase'
