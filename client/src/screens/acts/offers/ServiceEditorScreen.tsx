import {
  ACT_LIMITS,
  centsPerUnit,
  parseRate,
  serviceFormSchema,
  type Service,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  askToConfirm,
  Button,
  ChoiceRow,
  ErrorNotice,
  FormText,
  IconButton,
  ListGroup,
  Screen,
  Segments,
  useLeaveGuard,
} from '../../../components';
import { LoadedScreen } from '../../../components/layout/LoadedScreen';
import { useFormat } from '../../../locales/format';
import { useRuntime } from '../../../provider/runtime';
import { useDeleteActRecords, useSaveService } from '../../../services/acts/edits';
import { useOwnServices } from '../../../services/acts/ownAct';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { WithAct } from '../WithAct';
import { TakeHome } from './TakeHome';

function ServiceForm({
  services,
  serviceId,
}: {
  services: Service[];
  serviceId?: string;
}): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { currency } = useRuntime().settings;
  const unit = centsPerUnit(currency);
  const [service] = useState(services.find(({ id }) => id === serviceId));
  const save = useSaveService(services);
  const remove = useDeleteActRecords('services');
  const typed = (value?: number | null): string =>
    value ? format.number(value, { useGrouping: false }) : '';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(serviceFormSchema(format.locale, currency)),
    defaultValues: {
      title: '',
      description: '',
      rateType: 'hourly',
      active: true,
      ...service,
      rateCents: typed(service && service.rateCents / unit),
      minHours: typed(service?.minHours),
    },
  });
  const { value: rateType, onChange: setRateType } = useController({
    control,
    name: 'rateType',
  }).field;
  const { value: isActive, onChange: setIsActive } = useController({
    control,
    name: 'active',
  }).field;
  const rateCents = parseRate(useWatch({ control, name: 'rateCents' }), format.locale, currency);
  const release = useLeaveGuard(formState.isDirty);
  const onSuccess = (): void => {
    release();
    navigation.goBack();
  };
  const askToDelete = async ({ id, title }: Service): Promise<void> => {
    if (
      await askToConfirm({
        title: t('service.deleteTitle', { title }),
        body: t('service.deleteBody'),
        confirmLabel: t('service.deleteConfirm'),
      })
    )
      remove.mutate([id], { onSuccess });
  };

  return (
    <Screen
      title={t(service ? 'service.edit' : 'service.new')}
      actions={
        service && (
          <IconButton
            icon="delete-outline"
            label={t('service.delete')}
            onPress={() => askToDelete(service)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            needsNetwork
            label={t('service.save')}
            isBusy={save.isPending}
            onPress={handleSubmit((terms) =>
              save.mutate({ ...terms, id: service?.id }, { onSuccess }),
            )}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="title"
        label={t('service.name')}
        placeholder={t('service.nameExample')}
        invalidText={t('service.nameRule', { limit: ACT_LIMITS.serviceTitle })}
      />
      <Segments
        options={[
          { value: 'hourly', label: t('service.hourly') },
          { value: 'flat', label: t('service.flat') },
        ]}
        value={rateType}
        onChange={setRateType}
      />
      <FormText
        control={control}
        name="rateCents"
        inputMode="decimal"
        label={t(`service.${rateType}Rate`, { currency })}
        invalidText={t('service.rateRule', {
          least: format.price(unit, currency),
          most: format.price(unit * ACT_LIMITS.rateUnits, currency),
        })}
      />
      {rateCents !== null && <TakeHome rateType={rateType} rateCents={rateCents} />}
      <FormText
        control={control}
        name="minHours"
        inputMode="decimal"
        label={t('service.minHours')}
        invalidText={t('service.minHoursRule', { limit: ACT_LIMITS.minHours })}
      />
      <FormText
        control={control}
        name="description"
        multiline
        label={t('service.description')}
        placeholder={t('service.descriptionExample')}
        invalidText={t('lengthRule', { limit: ACT_LIMITS.serviceDescription })}
      />
      <ListGroup>
        <ChoiceRow
          kind="switch"
          title={t('service.active')}
          subtitle={t('service.activeHint')}
          isChecked={isActive}
          onPress={() => setIsActive(!isActive)}
        />
      </ListGroup>
    </Screen>
  );
}

export function ServiceEditorScreen({ route }: ScreenProps<'StudioService'>): ReactNode {
  const title = useTranslation('acts').t('services.title');
  const services = useOwnServices();
  return (
    <WithAct title={title}>
      {() => (
        <LoadedScreen title={title} source={services}>
          {(all) => <ServiceForm services={all} serviceId={route.params?.serviceId} />}
        </LoadedScreen>
      )}
    </WithAct>
  );
}
