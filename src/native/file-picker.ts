import { moveFile, readFile, stat } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { v4 as createUuid } from 'uuid';
import type { FilePicker } from '../services/device/device-services';
import { createTemporaryPath } from './temporary-files';

// Fixed, because react-native-fs does not decode percent-encoded file URIs.
const LOCAL_FILE_NAME = 'import.csv';
const MAX_COPY_SIZE_BYTES = 16 * 1024 * 1024;

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Document providers report CSV files under many different MIME types.
    const [selection] = await pick({ type: types.allFiles });
    return selection;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/**
 * `keepLocalCopy` fails for an empty file on Android, and copying a very large
 * file would only delay its refusal. `size` is null if the provider omits it.
 */
function shouldCopyDocument({ size }: DocumentPickerResponse): boolean {
  return size === null || (size > 0 && size <= MAX_COPY_SIZE_BYTES);
}

async function createTemporaryCopy(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // A unique name, because the previously picked file can still be uploading.
  const path = await createTemporaryPath(`${createUuid()}.csv`);
  await moveFile(copy.localUri, path);
  return `file://${path}`;
}

export const filePicker: FilePicker = {
  async pickFile() {
    const selection = await pickDocument();
    if (!selection) {
      return null;
    }
    const uri = shouldCopyDocument(selection)
      ? await createTemporaryCopy(selection.uri)
      : selection.uri;
    const name = selection.name ?? LOCAL_FILE_NAME;
    const sizeBytes = selection.size ?? (await stat(uri)).size;

    return {
      name,
      sizeBytes,
      // The library's 'ascii' encoding decodes as Latin-1.
      readLatin1Text: async () => (sizeBytes > 0 ? readFile(uri, 'ascii') : ''),
      appendToForm: (form, fieldName) =>
        form.append(fieldName, { uri, name, type: 'text/csv' }),
    };
  },
};
