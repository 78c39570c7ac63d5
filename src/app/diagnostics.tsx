export { DiagnosticsScreen as default } from '../board/screens/DiagnosticsScreen';
