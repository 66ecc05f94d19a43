import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, Notice, Screen, Text } from '../../../components';
import { useIsOnline } from '../../../provider/online';
import { useRuntime } from '../../../provider/runtime';
import { useProviderSignIn } from '../../../services/account/providerSignIn';
import { LegalLinks } from '../legal/LegalLinks';
import type { SignInProps } from './params';
import { StagePicture } from './StagePicture';

const SHAREABLE_ROUTES = ['ActProfile', 'ClaimTicket', 'DoorInvite', 'EventDetail'] as const;

type Props = SignInProps<'Welcome'> & {
  /** The route that a link will open after sign-in. */
  pendingRouteName?: string;
};

export function WelcomeScreen({ navigation, pendingRouteName }: Props): ReactNode {
  const { t } = useTranslation('account');
  const { identityProviders = [] } = useRuntime().ports;
  const isOnline = useIsOnline();
  const signIn = useProviderSignIn();
  const sharedRoute = SHAREABLE_ROUTES.find((name) => name === pendingRouteName);
  return (
    <Screen header={null} offlineText={t('welcome.offline')}>
      <View className="mt-3 max-h-[640px] grow overflow-hidden rounded-3xl bg-night">
        <View
          accessible
          role="img"
          aria-label={t('welcome.picture')}
          className="min-h-[170px] grow"
        >
          <View className="absolute inset-0">
            <StagePicture />
          </View>
        </View>
        <View className="gap-1 px-5 pb-6 pt-3">
          <Text role="heading" variant="hero" tone="white">
            Footlight
          </Text>
          <Text variant="card" tone="white">
            {t('welcome.tagline')}
          </Text>
          <Text tone="white" className="opacity-80">
            {t('welcome.pitch')}
          </Text>
        </View>
      </View>
      {sharedRoute && (
        <Notice icon="link-variant" title={t(`welcome.pendingLink.${sharedRoute}`)} />
      )}
      <ErrorNotice error={signIn.error} />
      <Button
        icon="email-outline"
        label={t('welcome.email')}
        onPress={() => navigation.navigate('Email')}
      />
      {identityProviders.map((provider) => (
        <Button
          key={provider.name}
          look="quiet"
          icon={provider.name}
          label={t(`welcome.${provider.name}`)}
          isBusy={signIn.isPending && signIn.variables === provider}
          disabled={!isOnline}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <View className="-mb-3 -mt-1 items-center">
        <LegalLinks onOpen={(params) => navigation.navigate('Legal', params)} />
      </View>
    </Screen>
  );
}
