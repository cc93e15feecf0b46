export const storage = {
  writeFailed: 'Not saved on this device yet: its storage may be full. Free some space and keep the app open.',
  readFailed: 'This device couldn’t read part of your log. Nothing was changed.',
  openFailed: 'This device couldn’t open your log. Nothing was changed.',
  newerStore: 'Your log was saved by a newer version of the app. Update the app to open it.',
  invalid: 'That couldn’t be saved ({{problem}}).',
  damagedRecord: 'A damaged record on this device was set aside. If it had synced, it comes back from the server.',
  damagedDocument: 'A damaged draft or setting on this device was set aside. Your log is not affected.',
  signInAgain: 'Sign in again to keep syncing. Everything you logged is still on this device.',
  callDropped: 'Not sent: {{label}}. {{reason}}',
  noReason: 'The server refused it.',
  refused_one: 'The server refused 1 record. It stays on this device.',
  refused_other: 'The server refused {{count}} records. They stay on this device.',
};
