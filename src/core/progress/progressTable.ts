import type { ItemProgress } from './types';

const SHARD_COUNT = 64;

/**
 * Item progress, sharded by a hash of the item id. An answer copies and compares one shard, so its
 * cost stays nearly constant as the table grows.
 */
export type ProgressTable = Record<number, Record<string, ItemProgress>>;

function getShardIndex(itemId: string): number {
  let hash = 0;
  for (let index = 0; index < itemId.length; index += 1) {
    hash = (hash * 37 + itemId.charCodeAt(index)) % SHARD_COUNT;
  }
  return hash;
}

export function getItemProgress(table: ProgressTable, itemId: string): ItemProgress | undefined {
  return table[getShardIndex(itemId)]?.[itemId];
}

/** Mutates `table`. */
export function setItemProgress(table: ProgressTable, itemProgress: ItemProgress): void {
  const shard = (table[getShardIndex(itemProgress.itemId)] ??= {});
  shard[itemProgress.itemId] = itemProgress;
}

/** Mutates `table`. */
export function deleteItemProgress(table: ProgressTable, itemId: string): void {
  delete table[getShardIndex(itemId)]?.[itemId];
}

export function listItemProgress(table: ProgressTable): ItemProgress[] {
  return Object.values(table).flatMap((shard) => Object.values(shard));
}

export function createProgressTable(records: ItemProgress[]): ProgressTable {
  const table: ProgressTable = {};
  for (const itemProgress of records) setItemProgress(table, itemProgress);
  return table;
}

export function hasItemProgress(table: ProgressTable): boolean {
  return Object.values(table).some((shard) => Object.keys(shard).length > 0);
}
