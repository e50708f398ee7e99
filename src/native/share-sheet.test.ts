import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { shareSheet } from './share-sheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'log.txt', mimeType: 'text/plain', content: 'é' };

beforeEach(() => jest.clearAllMocks());

it('writes the content to a temporary file as UTF-8', async () => {
  await shareSheet.shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/temporary-files/log.txt',
    'é',
    'utf8',
  );
});

it('shares the file without treating a cancellation as an error', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/temporary-files/log.txt',
    type: 'text/plain',
    failOnCancel: false,
  });
});

it('replaces path and URL delimiters in the file name', async () => {
  await shareSheet.shareFile({ ...FILE, fileName: 'bus #12/A.csv' });

  const [{ url }] = Share.open.mock.lastCall;
  expect(url).toBe('file:///cache/temporary-files/bus-12-A.csv');
});

it('shares nothing when the write fails', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
