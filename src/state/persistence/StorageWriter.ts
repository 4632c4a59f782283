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
  type Metadata,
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
  private readonly removedKeys: Set<string>;
  private revision: number;
  private unsavedBatch: Batch;
  private unsavedEntitlement: Entitlement | null = null;
  private mustClearSnapshot = false;

  constructor(storage: StorageInstances, loaded: LoadedUserData) {
    this.storage = storage;
    this.recordKeys = new Set(loaded.recordKeys);
    this.removedKeys = new Set(loaded.removedKeys);
    this.revision = loaded.revision;
    this.unsavedBatch = loaded.repairBatch;
  }

  queueBatch(batch: Batch): void {
    Object.assign(this.unsavedBatch, batch);
    for (const key of Object.keys(batch).filter(isRecordKey)) {
      if (batch[key] === null) {
        this.recordKeys.delete(key);
        this.removedKeys.add(key);
      } else {
        this.recordKeys.add(key);
      }
    }
  }

  queueEntitlement(entitlement: Entitlement): void {
    this.unsavedEntitlement = entitlement;
  }

  /** Queues the `batch` of a reset or an import, and the removal of every copy of the replaced data. */
  queueReplacement(batch: Batch): void {
    const quarantineKeys = [
      ...this.storage.main.getAllKeys(),
      ...Object.keys(this.unsavedBatch),
    ].filter((key) => key.startsWith(QUARANTINE_PREFIX));
    this.queueBatch(Object.fromEntries(quarantineKeys.map((key) => [key, null])));
    this.queueBatch(batch);
    this.mustClearSnapshot = true;
    this.removedKeys.clear();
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
    const isSaved = tryWrite(() =>
      writeSnapshot(this.storage.snapshot, getUserData(), this.revision),
    );
    if (isSaved) this.removedKeys.clear();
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
    const metadata: Metadata = {
      revision: this.revision + 1,
      recordCount: this.recordKeys.size,
      removedKeys: [...this.removedKeys].filter((key) => !this.recordKeys.has(key)),
    };
    writeBatch(this.storage.main, {
      ...this.unsavedBatch,
      [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION),
      [METADATA_KEY]: JSON.stringify(metadata),
    });
    this.revision = metadata.revision;
    this.unsavedBatch = {};
  }
}
