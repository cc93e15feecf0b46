export { OpenLinkScreen } from './OpenLinkScreen';
export { SharedBoardScreen } from './SharedBoardScreen';
export { ShareScreen } from './ShareScreen';
