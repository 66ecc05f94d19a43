import type { Service } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Loaded, Notice, Skeleton, Text } from '../../../components';
import type { Live } from '../../../services/core/live';
import { useActWords } from '../cards/useActWords';

interface Props {
  services: Live<Service[]>;

  onChoose(serviceId: string): void;
}

export function OfferedServices({ services, onChoose }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const words = useActWords();
  return (
    <>
      <Text variant="section">{t('services.title')}</Text>
      <Loaded
        source={services}
        skeleton={<Skeleton heights={[130]} />}
        empty={<Notice icon="tag-outline" text={t('services.empty')} />}
      >
        {(offered) => (
          <ListGroup>
            {offered.map((service) => (
              <ListRow
                key={service.id}
                title={service.title}
                subtitle={words.terms(service)}
                trailing={
                  <Text variant="strong" tabular>
                    {words.rate(service)}
                  </Text>
                }
                onPress={() => onChoose(service.id)}
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </>
  );
}
