import { createPickedFile } from '../../../dev/fakes/fake-file-picker';
import { checkFileLimits, readImportFile } from './import-file';

function readCardFile(content) {
  return readImportFile(
    createPickedFile(new File([content], 'cards.csv')),
    'cards',
  );
}

test.each([
  ['a BOM', '\ufeffuid,label\n5A3C9E21,A\nD70B41C2,B\n'],
  [
    'a BOM before a quoted heading',
    '\ufeff"uid","label"\n5A3C9E21,A\nD70B41C2,B\n',
  ],
  [
    'a title and empty rows',
    'Order;;\r\n;;\r\nLabel;UID;\r\nA;5A3C9E21;\r\n;;\r\nB;D70B41C2;',
  ],
  ['tabs', 'uid\tlabel\n5A3C9E21\tA\nD70B41C2\tB\n'],
  ['a quoted line break', 'uid,label\n5A3C9E21,"A\nB"\nD70B41C2,B\n'],
  ['a repeated header', 'uid\n5A3C9E21\nuid\nD70B41C2\n'],
])('a file with %s counts only its data rows', async (_description, text) => {
  expect((await readCardFile(text)).rowCount).toBe(2);
});

test('the rows of a UTF-16 file are left for the server to count', async () => {
  const file = await readCardFile(
    Buffer.from('\ufeffuid\r\n5A3C9E21\r\n', 'utf16le'),
  );

  expect(file.rowCount).toBeNull();
});

test('5,000 rows below a title are within the limit', async () => {
  const file = await readCardFile(`Order\nuid\n${'5A3C9E21\n'.repeat(5000)}`);

  expect(checkFileLimits(file)).toBeNull();
});
