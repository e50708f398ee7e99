import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { createTemporaryPath, deleteTemporaryFiles } from './temporary-files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('creates the directory of the returned path', async () => {
  const path = await createTemporaryPath('log.txt');

  expect(path).toBe('/cache/temporary-files/log.txt');
  expect(mkdir).toHaveBeenCalledWith('/cache/temporary-files');
});

it('deletes only its own cache subdirectory', async () => {
  exists.mockResolvedValue(true);

  await deleteTemporaryFiles();

  expect(unlink.mock.calls).toEqual([['/cache/temporary-files']]);
});

it('deletes nothing when the directory does not exist', async () => {
  exists.mockResolvedValue(false);

  await deleteTemporaryFiles();

  expect(unlink).not.toHaveBeenCalled();
});
