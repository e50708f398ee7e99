import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonCards } from '../../components/feedback/Skeleton';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { ImportFile } from '../../services/imports/import-file';
import { isStudentReport } from '../../services/imports/import-report';
import { FileError } from './FileError';
import { FileSummary } from './FileSummary';
import { ImportActions } from './ImportActions';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';
import { SampleCardCheck } from './SampleCardCheck';
import { StudentImportOptions } from './StudentImportOptions';
import { UploadProgress } from './UploadProgress';
import { useFileImport } from './useFileImport';

const SKELETON_HEIGHTS = [76, 76, 184];

interface ImportFlowProps {
  file: ImportFile;
  onPickFile(): Promise<void>;
  onRestart(): void;
}

/** Takes one file from its dry run to its result. */
export function ImportFlow({
  file,
  onPickFile,
  onRestart,
}: ImportFlowProps): ReactElement {
  const { t } = useTranslation();
  const fileImport = useFileImport(file);
  const { upload, preview, result, error } = fileImport;
  const header = <StackHeader title={t('imports.title')} />;
  const fileSummary = (
    <FileSummary
      source={file.source}
      rowCount={preview?.rowsTotal ?? file.rowCount}
      onChange={upload?.isDryRun === false ? undefined : onPickFile}
    />
  );

  if (result) {
    return <ImportResult file={file} result={result} onRestart={onRestart} />;
  }
  if (!preview) {
    return (
      <ScrollScreen
        header={header}
        footer={upload && <UploadProgress upload={upload} />}
      >
        {fileSummary}
        {error ? (
          <FileError
            error={error}
            kind={file.kind}
            onRetry={() => fileImport.loadPreview({})}
            onRestart={onRestart}
          />
        ) : (
          <SkeletonCards heights={SKELETON_HEIGHTS} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ImportActions
          kind={file.kind}
          preview={preview}
          fileImport={fileImport}
        />
      }
    >
      <PreviewList kind={file.kind} preview={preview}>
        {fileSummary}
        {isStudentReport(preview) ? (
          <StudentImportOptions preview={preview} fileImport={fileImport} />
        ) : (
          <SampleCardCheck preview={preview} fileImport={fileImport} />
        )}
      </PreviewList>
    </Screen>
  );
}
