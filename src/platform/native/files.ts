import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files } from '../types';

export const nativeFiles: Files = {
  async shareCsv(fileName, content) {
    // On Android, react-native-share can expose only the cache directory.
    const path = `${CachesDirectoryPath}/${fileName.replace(/[^\w.-]/g, '_')}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  },

  async pickCsv() {
    try {
      const [{ uri, name, size }] = await pick({
        type: [types.csv, types.plainText].flat(),
      });
      const part = { uri, name: name ?? 'vehicles.csv', type: 'text/csv' };
      return {
        name: part.name,
        sizeBytes: size,
        // React Native's FormData streams a file from its URI, which the DOM's type lacks.
        appendToForm: (form, fieldName) =>
          form.append(fieldName, part as unknown as Blob),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
