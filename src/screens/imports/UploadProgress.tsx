import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { Typography } from '../../components/text/Typography';
import { SIZES, SPACING } from '../../themes/geometry';
import type { Upload } from './import-state';

interface UploadProgressProps {
  upload: Upload;
}

export function UploadProgress({
  upload: { fraction, isDryRun },
}: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <Typography variant="label" isCentered>
        {fraction < 1
          ? t('imports.upload.sending', { percent: Math.floor(100 * fraction) })
          : t(`imports.upload.${isDryRun ? 'checking' : 'importing'}`)}
      </Typography>
      <ProgressBar
        aria-label={t('imports.upload.label')}
        value={fraction}
        total={1}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the button that it replaces.
  progress: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    gap: SPACING.small,
  },
});
