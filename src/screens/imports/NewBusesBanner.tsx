import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';

// A file with swapped columns can name thousands of buses.
const MAX_LISTED_COUNT = 40;

interface NewBusesBannerProps {
  busNumbers: string[];
}

export function NewBusesBanner({
  busNumbers,
}: NewBusesBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const count = busNumbers.length;
  if (count === 0) {
    return null;
  }
  const listedNumbers = busNumbers.slice(0, MAX_LISTED_COUNT).join(', ');
  const numbers =
    count > MAX_LISTED_COUNT ? `${listedNumbers}…` : listedNumbers;
  return (
    <Banner
      tone="info"
      icon={BusFront}
      message={t('imports.newBuses', { count, numbers })}
    />
  );
}
