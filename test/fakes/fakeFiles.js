/** Creates an in-memory files service. `bytesByUri` holds what is on disk. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  return {
    bytesByUri,
    writeFile: jest.fn((directoryName, fileName, bytes) => {
      bytesByUri.set(`${directoryName}/${fileName}`, bytes);
      return `${directoryName}/${fileName}`;
    }),
    hasFile: (uri) => bytesByUri.has(uri),
    deleteFile: (uri) => bytesByUri.delete(uri),
    deleteDirectory(directoryName) {
      for (const uri of bytesByUri.keys()) {
        if (uri.startsWith(`${directoryName}/`)) bytesByUri.delete(uri);
      }
    },
  };
}
