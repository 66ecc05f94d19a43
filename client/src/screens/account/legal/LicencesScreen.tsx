import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen } from '../../../components';
import licences from './licences.json';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('licences.title')}>
      <ListGroup title={t('licences.data')}>
        <ListRow title="GeoNames" subtitle={t('licences.geonames')} value="CC BY 4.0" />
      </ListGroup>
      <ListGroup title={t('licences.software')}>
        {licences.map(({ name, licence, copyright }) => (
          <ListRow key={name} title={name} subtitle={copyright} value={licence} />
        ))}
      </ListGroup>
    </Screen>
  );
}
