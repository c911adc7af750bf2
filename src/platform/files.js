import { Directory, File, Paths } from 'expo-file-system';

/** Synchronous access to subdirectories of the app's cache directory. */
export const files = {
  writeFile(directoryName, fileName, bytes) {
    const file = new File(Paths.cache, directoryName, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  hasFile: (uri) => new File(uri).exists,

  deleteFile: (uri) => new File(uri).delete(),

  deleteDirectory(directoryName) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  },
};
