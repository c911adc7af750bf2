/**
 * Keeps at most `maxFileCount` files in one cache directory of the `files` service, and deletes the
 * least recently used first. The first write also removes the files of earlier launches.
 */
export function createFileCache(files, { directoryName, maxFileCount }) {
  const urisByFileName = new Map();
  let isDirectoryCleared = false;

  function markFileUsed(fileName, uri) {
    urisByFileName.delete(fileName);
    urisByFileName.set(fileName, uri);
    return uri;
  }

  return {
    /** Returns the URI of `fileName`, or null if it was never written or the system removed it. */
    findFile(fileName) {
      const uri = urisByFileName.get(fileName);
      return uri && files.hasFile(uri) ? markFileUsed(fileName, uri) : null;
    },

    writeFile(fileName, bytes) {
      if (!isDirectoryCleared) files.deleteDirectory(directoryName);
      isDirectoryCleared = true;
      const uri = markFileUsed(fileName, files.writeFile(directoryName, fileName, bytes));
      if (urisByFileName.size > maxFileCount) {
        const [[oldestFileName, oldestUri]] = urisByFileName;
        urisByFileName.delete(oldestFileName);
        if (files.hasFile(oldestUri)) files.deleteFile(oldestUri);
      }
      return uri;
    },
  };
}
