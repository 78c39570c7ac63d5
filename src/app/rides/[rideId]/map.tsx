export { RideMapScreen as default } from '../../../rides/detail/RideMapScreen';
