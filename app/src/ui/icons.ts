// One import each: the package's index would put every icon in the bundle.
import archive from "lucide-react-native/icons/archive";
import arrowDown from "lucide-react-native/icons/arrow-down";
import arrowLeft from "lucide-react-native/icons/arrow-left";
import arrowRight from "lucide-react-native/icons/arrow-right";
import arrowUp from "lucide-react-native/icons/arrow-up";
import ban from "lucide-react-native/icons/ban";
import bell from "lucide-react-native/icons/bell";
import bellOff from "lucide-react-native/icons/bell-off";
import bookUser from "lucide-react-native/icons/book-user";
import briefcase from "lucide-react-native/icons/briefcase";
import cake from "lucide-react-native/icons/cake";
import check from "lucide-react-native/icons/check";
import chevronDown from "lucide-react-native/icons/chevron-down";
import chevronLeft from "lucide-react-native/icons/chevron-left";
import chevronRight from "lucide-react-native/icons/chevron-right";
import circleAlert from "lucide-react-native/icons/circle-alert";
import circleCheck from "lucide-react-native/icons/circle-check";
import circlePause from "lucide-react-native/icons/circle-pause";
import circleUserRound from "lucide-react-native/icons/circle-user-round";
import clock from "lucide-react-native/icons/clock";
import cloudOff from "lucide-react-native/icons/cloud-off";
import copy from "lucide-react-native/icons/copy";
import download from "lucide-react-native/icons/download";
import ellipsis from "lucide-react-native/icons/ellipsis";
import externalLink from "lucide-react-native/icons/external-link";
import eye from "lucide-react-native/icons/eye";
import eyeOff from "lucide-react-native/icons/eye-off";
import fileText from "lucide-react-native/icons/file-text";
import fileUp from "lucide-react-native/icons/file-up";
import flag from "lucide-react-native/icons/flag";
import gavel from "lucide-react-native/icons/gavel";
import globe from "lucide-react-native/icons/globe";
import handshake from "lucide-react-native/icons/handshake";
import heart from "lucide-react-native/icons/heart";
import house from "lucide-react-native/icons/house";
import image from "lucide-react-native/icons/image";
import imagePlus from "lucide-react-native/icons/image-plus";
import inbox from "lucide-react-native/icons/inbox";
import info from "lucide-react-native/icons/info";
import keyRound from "lucide-react-native/icons/key-round";
import link from "lucide-react-native/icons/link";
import listFilter from "lucide-react-native/icons/list-filter";
import lock from "lucide-react-native/icons/lock";
import logOut from "lucide-react-native/icons/log-out";
import mail from "lucide-react-native/icons/mail";
import mapPin from "lucide-react-native/icons/map-pin";
import messageCircle from "lucide-react-native/icons/message-circle";
import orbit from "lucide-react-native/icons/orbit";
import pencil from "lucide-react-native/icons/pencil";
import phone from "lucide-react-native/icons/phone";
import plus from "lucide-react-native/icons/plus";
import refreshCw from "lucide-react-native/icons/refresh-cw";
import reply from "lucide-react-native/icons/reply";
import rotateCw from "lucide-react-native/icons/rotate-cw";
import scale from "lucide-react-native/icons/scale";
import search from "lucide-react-native/icons/search";
import send from "lucide-react-native/icons/send";
import server from "lucide-react-native/icons/server";
import settings from "lucide-react-native/icons/settings";
import share from "lucide-react-native/icons/share";
import shield from "lucide-react-native/icons/shield";
import shieldAlert from "lucide-react-native/icons/shield-alert";
import shieldCheck from "lucide-react-native/icons/shield-check";
import slidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import smartphone from "lucide-react-native/icons/smartphone";
import sparkles from "lucide-react-native/icons/sparkles";
import star from "lucide-react-native/icons/star";
import sun from "lucide-react-native/icons/sun";
import ticket from "lucide-react-native/icons/ticket";
import trash from "lucide-react-native/icons/trash";
import triangleAlert from "lucide-react-native/icons/triangle-alert";
import unlink from "lucide-react-native/icons/unlink";
import userRound from "lucide-react-native/icons/user-round";
import userRoundCheck from "lucide-react-native/icons/user-round-check";
import userRoundMinus from "lucide-react-native/icons/user-round-minus";
import userRoundPlus from "lucide-react-native/icons/user-round-plus";
import userRoundX from "lucide-react-native/icons/user-round-x";
import usersRound from "lucide-react-native/icons/users-round";
import wifiOff from "lucide-react-native/icons/wifi-off";
import x from "lucide-react-native/icons/x";

export const icons = {
  archive,
  arrowDown,
  arrowLeft,
  arrowRight,
  arrowUp,
  ban,
  bell,
  bellOff,
  bookUser,
  briefcase,
  cake,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  circleAlert,
  circleCheck,
  circlePause,
  circleUserRound,
  clock,
  cloudOff,
  copy,
  download,
  ellipsis,
  externalLink,
  eye,
  eyeOff,
  fileText,
  fileUp,
  flag,
  gavel,
  globe,
  handshake,
  heart,
  house,
  image,
  imagePlus,
  inbox,
  info,
  keyRound,
  link,
  listFilter,
  lock,
  logOut,
  mail,
  mapPin,
  messageCircle,
  orbit,
  pencil,
  phone,
  plus,
  refreshCw,
  reply,
  rotateCw,
  scale,
  search,
  send,
  server,
  settings,
  share,
  shield,
  shieldAlert,
  shieldCheck,
  slidersHorizontal,
  smartphone,
  sparkles,
  star,
  sun,
  ticket,
  trash,
  triangleAlert,
  unlink,
  userRound,
  userRoundCheck,
  userRoundMinus,
  userRoundPlus,
  userRoundX,
  usersRound,
  wifiOff,
  x,
};
