export { ScanScreen as default } from '../board/screens/ScanScreen';
