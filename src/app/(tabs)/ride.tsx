export { RideScreen as default } from '../../recording/screen/RideScreen';
