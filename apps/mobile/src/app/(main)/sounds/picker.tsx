export { SoundPickerScreen as default } from '../../../features/sounds/SoundPickerScreen';
