export { RideDetailScreen as default } from '../../../rides/detail/RideDetailScreen';
