export { default } from '../src/screens/Onboarding'
