import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { SectionHeading } from '../../../components/headers/SectionHeading';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { ProgressBar } from '../../../components/progress/ProgressBar';
import { selectIsSuperadmin } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { SetupStep } from '../../../services/school/setup-steps';
import { SetupStepRow } from './SetupStepRow';

interface SetupChecklistProps {
  steps: SetupStep[];
}

export function SetupChecklist({ steps }: SetupChecklistProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuperadmin = useStoreSelector(selectIsSuperadmin);
  const doneSteps = steps.filter(step => step.isDone);
  const hasStudents = doneSteps.some(step => step.name === 'students');

  return (
    <>
      <SectionHeading
        title={t('setup.title')}
        detail={t('setup.progress', {
          doneCount: doneSteps.length,
          stepCount: steps.length,
        })}
      />
      <ProgressBar
        aria-label={t('setup.progressLabel')}
        value={doneSteps.length}
        total={steps.length}
      />
      <ListGroup>
        {steps.map(step => (
          <SetupStepRow key={step.name} step={step} />
        ))}
      </ListGroup>
      {isSuperadmin && (
        <Button
          variant="secondary"
          icon={FileUp}
          label={t('setup.importFile')}
          onPress={() =>
            navigation.navigate('CsvImport', {
              kind: hasStudents ? 'cards' : 'students',
            })
          }
        />
      )}
    </>
  );
}
