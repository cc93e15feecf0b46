import arrowDown from 'lucide-react-native/icons/arrow-down';
import arrowUp from 'lucide-react-native/icons/arrow-up';
import bell from 'lucide-react-native/icons/bell';
import bellOff from 'lucide-react-native/icons/bell-off';
import calendar from 'lucide-react-native/icons/calendar';
import calendarDays from 'lucide-react-native/icons/calendar-days';
import calendarPlus from 'lucide-react-native/icons/calendar-plus';
import camera from 'lucide-react-native/icons/camera';
import chartLine from 'lucide-react-native/icons/chart-line';
import check from 'lucide-react-native/icons/check';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronLeft from 'lucide-react-native/icons/chevron-left';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import chevronUp from 'lucide-react-native/icons/chevron-up';
import circleAlert from 'lucide-react-native/icons/circle-alert';
import circleCheck from 'lucide-react-native/icons/circle-check';
import clipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import cloudOff from 'lucide-react-native/icons/cloud-off';
import cloudUpload from 'lucide-react-native/icons/cloud-upload';
import copy from 'lucide-react-native/icons/copy';
import download from 'lucide-react-native/icons/download';
import dumbbell from 'lucide-react-native/icons/dumbbell';
import ellipsis from 'lucide-react-native/icons/ellipsis';
import fileText from 'lucide-react-native/icons/file-text';
import flag from 'lucide-react-native/icons/flag';
import funnel from 'lucide-react-native/icons/funnel';
import gripVertical from 'lucide-react-native/icons/grip-vertical';
import heartPulse from 'lucide-react-native/icons/heart-pulse';
import image from 'lucide-react-native/icons/image';
import info from 'lucide-react-native/icons/info';
import libraryBig from 'lucide-react-native/icons/library-big';
import link from 'lucide-react-native/icons/link';
import lock from 'lucide-react-native/icons/lock';
import lockOpen from 'lucide-react-native/icons/lock-open';
import logOut from 'lucide-react-native/icons/log-out';
import minus from 'lucide-react-native/icons/minus';
import pause from 'lucide-react-native/icons/pause';
import pencil from 'lucide-react-native/icons/pencil';
import play from 'lucide-react-native/icons/play';
import plus from 'lucide-react-native/icons/plus';
import refreshCw from 'lucide-react-native/icons/refresh-cw';
import repeat from 'lucide-react-native/icons/repeat';
import search from 'lucide-react-native/icons/search';
import settings from 'lucide-react-native/icons/settings';
import share2 from 'lucide-react-native/icons/share-2';
import skipForward from 'lucide-react-native/icons/skip-forward';
import sparkles from 'lucide-react-native/icons/sparkles';
import timer from 'lucide-react-native/icons/timer';
import trash from 'lucide-react-native/icons/trash';
import trophy from 'lucide-react-native/icons/trophy';
import undo2 from 'lucide-react-native/icons/undo-2';
import upload from 'lucide-react-native/icons/upload';
import users from 'lucide-react-native/icons/users';
import volume2 from 'lucide-react-native/icons/volume-2';
import volumeX from 'lucide-react-native/icons/volume-x';
import x from 'lucide-react-native/icons/x';
import zap from 'lucide-react-native/icons/zap';
import zapOff from 'lucide-react-native/icons/zap-off';
import zoomIn from 'lucide-react-native/icons/zoom-in';
import zoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { colors } from '@/shared/theme';

const GLYPHS = {
  arrowDown,
  arrowUp,
  bell,
  bellOff,
  calendar,
  calendarDays,
  calendarPlus,
  camera,
  chartLine,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronUp,
  circleAlert,
  circleCheck,
  clipboardPaste,
  cloudOff,
  cloudUpload,
  copy,
  download,
  dumbbell,
  ellipsis,
  fileText,
  flag,
  funnel,
  gripVertical,
  heartPulse,
  image,
  info,
  libraryBig,
  link,
  lock,
  lockOpen,
  logOut,
  minus,
  pause,
  pencil,
  play,
  plus,
  refreshCw,
  repeat,
  search,
  settings,
  share2,
  skipForward,
  sparkles,
  timer,
  trash,
  trophy,
  undo2,
  upload,
  users,
  volume2,
  volumeX,
  x,
  zap,
  zapOff,
  zoomIn,
  zoomOut,
};

/** Decoration only: the control around an icon carries the name. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.text }) {
  const Glyph = GLYPHS[name];
  return <Glyph size={size} color={color} aria-hidden />;
});
