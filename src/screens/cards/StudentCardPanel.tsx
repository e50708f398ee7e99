import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Surface } from '../../components/layout/Surface';
import type { StudentDetail } from '../../redux/api/students-api';
import { SPACING } from '../../themes/geometry';
import { CardChangeSheet } from './CardChangeSheet';
import { CardSummary } from './CardSummary';

interface StudentCardPanelProps {
  student: StudentDetail;
}

export function StudentCardPanel({
  student,
}: StudentCardPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isUnlinking, setIsUnlinking] = useState(false);
  const { card } = student;

  return (
    <Surface>
      <CardSummary card={card} />
      <View style={styles.buttons}>
        {card && (
          <Button
            isCompact
            variant="secondary"
            label={t('cards.unlink.action')}
            onPress={() => setIsUnlinking(true)}
            style={styles.button}
          />
        )}
        <Button
          isCompact
          variant={card ? 'secondary' : 'primary'}
          label={t(card ? 'cards.replace.action' : 'cards.link.action')}
          isDisabled={!student.active}
          onPress={() => navigation.navigate('CardLink', { student })}
          style={styles.button}
        />
      </View>
      {card && isUnlinking && (
        <CardChangeSheet
          change={{ action: 'unlink', card }}
          student={student}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
});
