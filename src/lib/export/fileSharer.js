import { createFileCache } from '../files/fileCache.js';

// A receiving app may read a file after the share sheet has closed, so the last few are kept.
export const MAX_EXPORT_FILE_COUNT = 8;

const MIME_TYPES = { png: 'image/png', mid: 'audio/midi', pdf: 'application/pdf' };

/** Creates the exporter, on the files and sharing services, that runs one export at a time. */
export function createFileSharer({ files, sharing }) {
  const fileCache = createFileCache(files, {
    directoryName: 'exports',
    maxFileCount: MAX_EXPORT_FILE_COUNT,
  });
  let isExporting = false;

  return {
    /**
     * Writes the result of `createBytes()` as `fileName` and opens the share sheet. Resolves to
     * "done" (a dismissed sheet too), "busy", "writeFailed" or "shareFailed".
     */
    async shareFile(fileName, createBytes) {
      if (isExporting) return 'busy';
      isExporting = true;
      let uri;
      try {
        uri = fileCache.writeFile(fileName, await createBytes());
        await sharing.openShareSheet(uri, {
          fileName,
          mimeType: MIME_TYPES[fileName.split('.').at(-1)],
        });
        return 'done';
      } catch {
        return uri ? 'shareFailed' : 'writeFailed';
      } finally {
        isExporting = false;
      }
    },
  };
}
