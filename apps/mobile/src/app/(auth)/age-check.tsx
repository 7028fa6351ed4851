export { AgeCheckScreen as default } from '../../features/auth/AgeCheckScreen';
