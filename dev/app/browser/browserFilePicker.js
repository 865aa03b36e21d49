import { getDocumentAsync } from 'expo-document-picker';

export const browserFilePicker = {
  async pickTextFile({ maxBytes }) {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file }] = assets;
    return { text: file.size > maxBytes ? null : await file.text() };
  },
};
