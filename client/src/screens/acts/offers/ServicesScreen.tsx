import { ACT_LIMITS, type Service } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Icon,
  Loaded,
  Pill,
  Screen,
  Tappable,
  Text,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useOwnServices } from '../../../services/acts/ownAct';
import { useAppNavigation } from '../../navigation';
import { WithAct } from '../WithAct';
import { useRateWords } from './useRateWords';

function ServiceCard({ service }: { service: Service }): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { price, takeHome } = useRateWords()(service);
  const terms = [
    service.minHours && t('services.atLeast', { hours: format.number(service.minHours) }),
    service.description,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Tappable onPress={() => navigation.navigate('StudioService', { serviceId: service.id })}>
      <Card>
        <View className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="card" className="shrink">
              {service.title}
            </Text>
            <Text variant="card" tabular>
              {price}
            </Text>
          </View>
          {terms !== '' && <Text variant="caption">{terms}</Text>}
        </View>
        <Divider />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {service.active ? (
              <Text variant="label" tone="good">
                {t('services.takeHome', { amount: takeHome })}
              </Text>
            ) : (
              <Pill icon="eye-off-outline" label={t('services.hidden')} />
            )}
          </View>
          <Icon name="pencil" size={20} />
        </View>
      </Card>
    </Tappable>
  );
}

function Services(): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const services = useOwnServices();
  const isFull = services.data?.length === ACT_LIMITS.services;
  return (
    <Screen
      title={t('services.title')}
      footer={
        <Button
          needsNetwork
          icon="plus"
          label={t('services.add')}
          disabled={isFull && t('errors.tooManyServices', { limit: ACT_LIMITS.services })}
          onPress={() => navigation.navigate('StudioService')}
        />
      }
    >
      <Loaded
        source={services}
        empty={
          <EmptyState icon="tag" title={t('services.emptyTitle')} body={t('services.emptyBody')} />
        }
      >
        {(all) => all.map((service) => <ServiceCard key={service.id} service={service} />)}
      </Loaded>
    </Screen>
  );
}

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation('acts');
  return <WithAct title={t('services.title')}>{() => <Services />}</WithAct>;
}
