import { Directory, File, Paths } from 'expo-file-system';

/** JPEG files by name. Only names are stored elsewhere, because iOS moves the app's folders on update. */
function photoFolder(parent, folderName) {
  const folder = () => {
    const directory = new Directory(parent, folderName);
    directory.create({ idempotent: true, intermediates: true });
    return directory;
  };
  const file = (name) => new File(folder(), name);
  const uriOf = async (name) => (file(name).exists ? file(name).uri : null);

  return {
    uriOf,
    has: async (name) => file(name).exists,
    adopt: (name, uri) => new File(uri).move(file(name)),
    async write(name, bytes) {
      // Moved into place, so that a full disk or a killed app leaves no half photo under the real name.
      const partial = file(`${name}.part`);
      partial.write(new Uint8Array(bytes));
      await partial.move(file(name), { overwrite: true });
    },
    dataUrlOf: async (name) => `data:image/jpeg;base64,${await file(name).base64()}`,
    async formPartOf(name) {
      const uri = await uriOf(name);
      return uri && { uri, name, type: 'image/jpeg' };
    },
    async remove(name) {
      if (file(name).exists) file(name).delete();
    },
    list: async () =>
      folder()
        .list()
        .map(({ name, size, lastModified }) => ({ name, size, savedAt: lastModified })),
  };
}

export const unsentPhotoFiles = photoFolder(Paths.document, 'unsent-photos');
export const cachedPhotoFiles = photoFolder(Paths.cache, 'cached-photos');
