import { moveFile, readFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './file-picker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(async () => 'uid,label'),
  stat: async () => ({ size: 77 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));
jest.mock('uuid', () => ({ v4: () => 'unique-id' }));

const DOCUMENT = { uri: 'content://files/1', name: 'new cards.csv', size: 9 };
const LOCAL_PATH = '/cache/temporary-files/unique-id.csv';
const LOCAL_URI = `file://${LOCAL_PATH}`;

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
    { status: 'success', localUri: encodeURI(`file:///cache/${fileName}`) },
  ]);
});

it('offers files of every type', async () => {
  await filePicker.pickFile();

  expect(pick).toHaveBeenCalledWith({ type: '*/*' });
});

it('returns the original name and size', async () => {
  expect(await filePicker.pickFile()).toMatchObject({
    name: 'new cards.csv',
    sizeBytes: 9,
  });
});

it('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toBeNull();
});

it('rejects with any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);

  await expect(filePicker.pickFile()).rejects.toBe(error);
});

it('rejects when the local copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(filePicker.pickFile()).rejects.toThrow('ENOSPC');
});

it('moves the copy to the directory of temporary files', async () => {
  await filePicker.pickFile();

  expect(moveFile).toHaveBeenCalledWith('file:///cache/import.csv', LOCAL_PATH);
});

it('reads from a copy whose URI has no percent-encoding', async () => {
  const file = await filePicker.pickFile();

  await file.readLatin1Text();

  expect(readFile).toHaveBeenCalledWith(LOCAL_URI, 'ascii');
});

it('uploads the copy under the original name', async () => {
  const form = { append: jest.fn() };
  const file = await filePicker.pickFile();

  file.appendToForm(form, 'file');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: LOCAL_URI,
    name: 'new cards.csv',
    type: 'text/csv',
  });
});

it('measures the copy when the provider omits the size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);

  expect(await filePicker.pickFile()).toMatchObject({ sizeBytes: 77 });
});

it.each([0, 2e9])(
  'returns a file of %i bytes without copying it',
  async size => {
    pick.mockResolvedValue([{ ...DOCUMENT, size }]);

    expect(await filePicker.pickFile()).toMatchObject({ sizeBytes: size });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  },
);

it('reads an empty file as an empty string', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: 0 }]);

  const file = await filePicker.pickFile();

  expect(await file.readLatin1Text()).toBe('');
});
