import type { Entitlement } from '../../core/entitlement/types';
import { SCHEMA_VERSION, type UserData } from '../../core/userData';
import type { StorageInstances } from '../../services/KeyValueStorage';
import type { LoadedUserData } from './loadUserData';
import { readSnapshotRevision, writeSnapshot } from './snapshot';
import {
  ENTITLEMENT_KEY,
  isRecordKey,
  METADATA_KEY,
  QUARANTINE_PREFIX,
  SCHEMA_VERSION_KEY,
  type Batch,
} from './storageFormat';
import { writeBatch } from './writeBatch';

function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

/** Holds each change until it is written, so that the next `flush` retries a failed write. */
export class StorageWriter {
  private readonly storage: StorageInstances;
  private readonly recordKeys: Set<string>;
  private revision: number;
  private unsavedBatch: Batch;
  private unsavedEntitlement: Entitlement | null = null;
  private mustClearSnapshot = false;

  constructor(storage: StorageInstances, loaded: LoadedUserData) {
    this.storage = storage;
    this.recordKeys = new Set(loaded.recordKeys);
    this.revision = loaded.revision;
    this.unsavedBatch = loaded.repairBatch;
  }

  queueBatch(batch: Batch): void {
    Object.assign(this.unsavedBatch, batch);
    for (const key of Object.keys(batch).filter(isRecordKey)) {
      if (batch[key] === null) this.recordKeys.delete(key);
      else this.recordKeys.add(key);
    }
  }

  queueEntitlement(entitlement: Entitlement): void {
    this.unsavedEntitlement = entitlement;
  }

  /** Queues the removal of the snapshot and of quarantined values, so that replaced data cannot return. */
  queueRecoveryDataRemoval(): void {
    this.mustClearSnapshot = true;
    const quarantineKeys = this.storage.main
      .getAllKeys()
      .filter((key) => key.startsWith(QUARANTINE_PREFIX));
    this.queueBatch(Object.fromEntries(quarantineKeys.map((key) => [key, null])));
  }

  /** Writes the queued changes. Returns whether all of them are saved. */
  flush(): boolean {
    const isEntitlementSaved = tryWrite(() => this.flushEntitlement());
    const isBatchSaved = tryWrite(() => this.flushBatch());
    return isEntitlementSaved && isBatchSaved;
  }

  /** Does nothing while changes are unsaved or the snapshot is current. The next call retries a failure. */
  saveSnapshot(getUserData: () => UserData): void {
    if (this.hasUnsavedBatch() || readSnapshotRevision(this.storage.snapshot) === this.revision)
      return;
    tryWrite(() => writeSnapshot(this.storage.snapshot, getUserData(), this.revision));
  }

  private hasUnsavedBatch(): boolean {
    return Object.keys(this.unsavedBatch).length > 0;
  }

  private flushEntitlement(): void {
    if (!this.unsavedEntitlement) return;
    this.storage.entitlement.set(ENTITLEMENT_KEY, JSON.stringify(this.unsavedEntitlement));
    this.unsavedEntitlement = null;
  }

  private flushBatch(): void {
    if (this.mustClearSnapshot) {
      this.storage.snapshot.clearAll();
      this.mustClearSnapshot = false;
    }
    if (!this.hasUnsavedBatch()) return;
    const metadata = { revision: this.revision + 1, recordCount: this.recordKeys.size };
    writeBatch(this.storage.main, {
      ...this.unsavedBatch,
      [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION),
      [METADATA_KEY]: JSON.stringify(metadata),
    });
    this.revision = metadata.revision;
    this.unsavedBatch = {};
  }
}
