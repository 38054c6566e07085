export function useUnsyncedEditCount(): number {
  return 0;
}

export function useOfflineQueueSync(): void {}
