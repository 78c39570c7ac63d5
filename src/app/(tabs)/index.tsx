export { BoardScreen as default } from '../../board/screens/BoardScreen';
