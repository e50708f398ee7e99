import type {
  FilePicker,
  PickedFile,
} from '../../src/services/device/device-services';

export function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readLatin1Text: async () =>
      new TextDecoder('latin1').decode(await file.arrayBuffer()),
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

/** Each choice applies to one `pickFile` call. Without one, the user cancels. */
export class FakeFilePicker implements FilePicker {
  private nextResult: PickedFile | Error | null = null;

  async pickFile(): Promise<PickedFile | null> {
    const result = this.nextResult;
    this.nextResult = null;
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  chooseNextFile(name: string, content: string): void {
    this.nextResult = createPickedFile(new File([content], name));
  }

  failNextPick(): void {
    this.nextResult = new Error('Simulated file picker failure');
  }
}
