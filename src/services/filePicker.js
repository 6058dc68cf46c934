import { errorCodes, pick, types } from '@react-native-documents/picker';

/** Answers with a file that FormData can send, or null if the user backed out. */
export const pickFile = async () => {
  try {
    // Any type, since apps label a CSV in many ways. The server says if it can't read the file.
    const [{ uri, name, type, size }] = await pick({ type: [types.allFiles] });
    return {
      uri,
      name: name ?? 'order',
      type: type ?? 'application/octet-stream',
      size,
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};
