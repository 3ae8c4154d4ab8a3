const RETRY_MS = 50;

async function fileReleased(file: FileSystemFileHandle): Promise<void> {
  for (;;) {
    try {
      (await file.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      const held = error instanceof DOMException && error.name === 'NoModificationAllowedError';
      if (!held) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function directoryReleased(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) await directoryReleased(entry);
    if (entry instanceof FileSystemFileHandle) await fileReleased(entry);
  }
}

/**
 * Waits until nothing holds the files in a directory. The worker of a page that was just closed
 * or reloaded outlives the page by a moment, and sqlite-wasm answers a pool that it cannot open
 * by trying to delete it.
 */
export async function filesReleased(name: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await directoryReleased(await root.getDirectoryHandle(name, { create: true }));
}
