export { ChooseInterestsSheet as default } from '../../../features/feed-controls/ChooseInterestsSheet';
