import * as Clipboard from 'expo-clipboard';

export const canOpenInApp = /Android|iPhone|iPad/.test(navigator.userAgent);
export const canSend = 'share' in navigator;

export const copyText = Clipboard.setStringAsync;

// Closing the share sheet rejects, and is no fault.
export const sendLink = ({ message, url }) => navigator.share({ text: message, url }).catch(() => {});
