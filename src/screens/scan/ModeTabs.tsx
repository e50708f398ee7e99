import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/tabs/SegmentedControl';
import { ACTION_ICONS } from '../../components/trip/result-appearance';
import { scanActionSelected } from '../../redux/slices/scan-mode-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';

export function ModeTabs(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const selectedAction = useStoreSelector(state => state.scanMode.action);
  return (
    <SegmentedControl
      aria-label={t('scan.modeTabs')}
      options={[
        {
          value: 'board',
          label: t('common.actions.board'),
          icon: ACTION_ICONS.board,
        },
        {
          value: 'drop',
          label: t('common.actions.drop'),
          icon: ACTION_ICONS.drop,
          selectedFill: 'inverse',
        },
      ]}
      value={selectedAction}
      onChange={action => dispatch(scanActionSelected(action))}
    />
  );
}
