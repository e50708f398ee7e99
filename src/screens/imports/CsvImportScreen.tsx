import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import type { RootScreenProps } from '../../navigation/route-types';
import {
  readImportFile,
  type ImportFile,
} from '../../services/imports/import-file';
import { ImportFlow } from './ImportFlow';
import { ImportInstructions } from './ImportInstructions';

export function CsvImportScreen({
  route,
}: RootScreenProps<'CsvImport'>): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useDeviceServices();
  const showToast = useToast();
  const [kind, setKind] = useState(route.params?.kind ?? 'cards');
  const [file, setFile] = useState<ImportFile | null>(null);
  // A corrected file keeps its name, so the name cannot serve as the key.
  const [fileKey, setFileKey] = useState(0);

  async function pickFile(): Promise<void> {
    try {
      const source = await filePicker.pickFile();
      if (source) {
        setFile(await readImportFile(source, kind));
        setFileKey(key => key + 1);
      }
    } catch {
      showToast(t('imports.file.openFailed'), 'danger');
    }
  }

  return file ? (
    <ImportFlow
      key={fileKey}
      file={file}
      onPickFile={pickFile}
      onRestart={() => setFile(null)}
    />
  ) : (
    <ImportInstructions
      kind={kind}
      onChangeKind={setKind}
      onPickFile={pickFile}
    />
  );
}
