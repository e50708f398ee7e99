import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { Stepper } from '../../components/inputs/Stepper';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/text/Typography';
import { getErrorMessage } from '../../i18n/error-text';
import { useStoreDispatch } from '../../redux/store/hooks';
import { updateCooldown } from '../../redux/thunks/settings-thunks';

const MIN_COOLDOWN_SECONDS = 1;
const MAX_COOLDOWN_SECONDS = 10;

interface CooldownRowProps {
  seconds: number;
  isEditable: boolean;
}

export function CooldownRow({
  seconds,
  isEditable,
}: CooldownRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const title = t('more.cooldown.title');
  const valueText = t('more.cooldown.seconds', { seconds });

  async function saveCooldown(nextSeconds: number): Promise<void> {
    const error = await dispatch(updateCooldown(nextSeconds));
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else {
      showToast(t('more.cooldown.saved', { seconds: nextSeconds }));
    }
  }

  return (
    <ListRow
      icon={Timer}
      title={title}
      subtitle={t(
        isEditable
          ? 'more.cooldown.editableSubtitle'
          : 'more.cooldown.readOnlySubtitle',
      )}
      trailing={
        isEditable ? (
          <Stepper
            label={title}
            value={seconds}
            valueText={valueText}
            minimum={MIN_COOLDOWN_SECONDS}
            maximum={MAX_COOLDOWN_SECONDS}
            onChange={saveCooldown}
          />
        ) : (
          <Typography variant="label" tone="neutral">
            {valueText}
          </Typography>
        )
      }
    />
  );
}
