import { maskContacts, type EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Notice, Screen, Text, toast } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useIsOnline } from '../../../provider/online';
import { useOfferedServices } from '../../../services/discover/profile';
import { useAppNavigation } from '../../navigation';
import { useShare } from '../../useShare';
import type { RequestParams } from '../cards/ActLink';
import { SaveButton } from '../cards/SaveButton';
import { useActWords } from '../cards/useActWords';
import { ActEvents } from './ActEvents';
import { ActReviews } from './ActReviews';
import { FreeDays } from './FreeDays';
import { Gallery } from './Gallery';
import { IdBadge } from './IdBadge';
import { OfferedServices } from './OfferedServices';
import { TrackRecord } from './TrackRecord';

export function ActPresentation({
  act,
  ...requestParams
}: RequestParams & { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const share = useShare();
  const words = useActWords();
  const isOnline = useIsOnline();
  const isOwn = useAccount().id === act.id;
  const services = useOfferedServices(act);

  function request(choice?: { day?: string; serviceId?: string }): void {
    if (isOwn) toast.info(t('profile.ownRequest'));
    else navigation.navigate('BookingRequest', { actId: act.id, ...requestParams, ...choice });
  }

  const actions = (
    <>
      <IconButton
        look="overPicture"
        icon="export-variant"
        label={t('profile.share')}
        onPress={() => void share(act.stageName, `/acts/${act.id}`).catch(toast.refusal)}
      />
      {!isOwn && <SaveButton act={act} />}
    </>
  );
  const customerFooter = act.listed && (
    <View className="flex-row gap-2.5">
      <Button
        look="quiet"
        label={t('profile.message')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('StartChat', { actId: act.id })}
      />
      <Button className="flex-1" needsNetwork label={t('profile.request')} onPress={request} />
    </View>
  );
  const ownerFooter = (
    <Button
      look="quiet"
      icon="pencil"
      label={t('profile.edit')}
      onPress={() => navigation.navigate('StudioProfile')}
    />
  );

  return (
    <Screen
      title={act.stageName}
      hero={<Gallery act={act} />}
      actions={act.listed && actions}
      footer={isOwn ? ownerFooter : customerFooter}
    >
      <View className="gap-0.5">
        <Text variant="title">{act.stageName}</Text>
        <Text variant="caption">
          {[
            words.kinds(act),
            act.baseCity.name,
            t('profile.travels', { km: act.travelRadiusKm }),
          ].join(' · ')}
        </Text>
      </View>
      {act.listed && isOwn && <Notice icon="eye-outline" title={t('profile.preview')} />}
      {!act.listed && (
        <Notice
          icon="eye-off-outline"
          tone="warn"
          title={t('profile.hiddenTitle')}
          text={t('profile.hiddenBody')}
        />
      )}
      {act.verifiedAt && <IdBadge name={act.stageName} verifiedAt={act.verifiedAt} />}
      <TrackRecord act={act} />
      <OfferedServices
        services={services}

        onChoose={(serviceId) => request({ serviceId })}
      />
      {act.bio.trim() !== '' && (
        <>
          <Text variant="section">{t('profile.about')}</Text>
          <Text>{maskContacts(act.bio, act.baseCity.country)}</Text>
        </>
      )}
      <FreeDays act={act} onChoose={(day) => request({ day })} />
      <ActEvents actId={act.id} />
      <ActReviews act={act} />
      {!isOwn && (
        <Button
          look="link"
          icon="flag-outline"
          label={t('profile.report')}
          onPress={() => navigation.navigate('Report', { targetType: 'profile', targetId: act.id })}
        />
      )}
    </Screen>
  );
}
