const STORE_NAME = 'files';
const FILE_KEY = 'tickback.db';

export interface DatabaseFile {
  read(): Promise<Uint8Array | undefined>;
  /** Commits without waiting for a callback, so that it also completes while the page unloads. */
  write(contents: Uint8Array): void;
}

/** Keeps the SQLite file in IndexedDB, because `localStorage` holds only 5 MB. */
export async function openDatabaseFile(): Promise<DatabaseFile> {
  const openRequest = indexedDB.open('tickback-preview');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const storage = await waitForResult(openRequest);

  return {
    read: () =>
      waitForResult(storage.transaction(STORE_NAME).objectStore(STORE_NAME).get(FILE_KEY)),
    write(contents) {
      const transaction = storage.transaction(STORE_NAME, 'readwrite');
      transaction.objectStore(STORE_NAME).put(contents, FILE_KEY);
      transaction.commit();
    },
  };
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}
