import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /**
   * Resolves with null when the user cancels. `text` is null for a file over `maxBytes`.
   *
   * @returns {Promise<{ text: string | null } | null>}
   */
  async pickTextFile({ maxBytes }) {
    // No type filter: document providers report JSON under several MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const cachedCopy = new File(assets[0].uri);
    try {
      return { text: cachedCopy.size > maxBytes ? null : await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
