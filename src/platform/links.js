import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

export const canOpenInApp = false;
export const canSend = true;

export const copyText = Clipboard.setStringAsync;

export const sendLink = ({ message, url }) => Share.share({ message: `${message}\n${url}` });
