import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useAccount } from '../../../provider/account';
import { AreaSheet } from '../../places/AreaSheet';

export function LocationRow(): ReactNode {
  const { t } = useTranslation('account');
  const { city } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="map-marker"
        title={t('settings.location')}
        value={city?.name ?? t('settings.noLocation')}
        onPress={() => setIsOpen(true)}
      />
      <AreaSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
