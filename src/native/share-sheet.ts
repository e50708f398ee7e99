import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../services/device/device-services';
import { createTemporaryPath } from './temporary-files';

// A file name can include a bus number, and becomes part of a path and a URL.
const UNSAFE_CHARACTERS = /[^\w.-]+/g;

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content }) {
    const safeFileName = fileName.replace(UNSAFE_CHARACTERS, '-');
    const path = await createTemporaryPath(safeFileName);
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
