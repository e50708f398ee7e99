import type {
  PickedFile,
  SharedTextFile,
} from '../../../src/services/device/device-services';
import { createPickedFile } from '../../fakes/fake-file-picker';

export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? createPickedFile(file) : null;
}

export async function downloadFile(file: SharedTextFile): Promise<void> {
  const link = document.createElement('a');
  link.download = file.fileName;
  link.href = URL.createObjectURL(
    new Blob([file.content], { type: file.mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}
