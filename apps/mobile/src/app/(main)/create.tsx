export { CameraScreen as default } from '../../features/studio/camera/CameraScreen';
