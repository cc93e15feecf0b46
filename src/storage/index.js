import { createDisk } from './disk';
import { accountPrefix, KEYS, namesIn } from './keys';
import { createLedger } from './ledger';
import { migrateStore, STORE_FORMAT } from './migrations';
import { createWriter } from './writer';

export { KEYS, namesIn } from './keys';
export { InvalidRecordError } from './ledger';
export { NewerStoreError } from './migrations';
export { UNDATED } from './summaries';

/** All that the app keeps on the device. `onTrouble` is told when writes start failing, and when they recover. */
export function createDeviceStore({ keyValue, tabs, now, onTrouble }) {
  const writer = createWriter({ keyValue, onTrouble, onWritten: (written) => tabs.tell({ written }) });

  return {
    flush: writer.flush,

    /** Migrates the store, and resolves to a test of whether it holds anything of an account. */
    async prepare() {
      const keys = await tabs.exclusive('migration', () => migrateStore(keyValue));
      return (userId) => namesIn(accountPrefix(STORE_FORMAT, userId), keys).length > 0;
    },

    /** `onChange(kind, months)` follows the records, and `onDamage(key)` what had to be set aside. */
    account(userId, { onChange, onDamage }) {
      const prefix = accountPrefix(STORE_FORMAT, userId);
      const lock = (task) => tabs.exclusive(prefix, task);

      function onDamagedValue(key) {
        if (key.startsWith(KEYS.journal)) ledger.pullAgain();
        onDamage(key);
      }

      const disk = createDisk({ keyValue, writer, tabs, prefix, onDamage: onDamagedValue });
      const ledger = createLedger({ disk, lock, now, onChange, onDamage });
      return { disk, ledger, ownKeys: (keys) => namesIn(prefix, keys), erase: () => lock(disk.erase) };
    },
  };
}
