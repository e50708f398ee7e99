import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The Android FileProvider of react-native-share exposes no private directory
// outside the cache.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

/** Creates the directory if needed, since the system can clear the cache at any time. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

export async function deleteTemporaryFiles(): Promise<void> {
  if (await exists(TEMPORARY_DIRECTORY)) {
    await unlink(TEMPORARY_DIRECTORY);
  }
}
