import type { AreaChoice } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { AreaChooser } from '../../places/AreaChooser';
import type { SignUpProps } from './params';
import { StepScreen } from './StepScreen';

export function LocationStep({ navigation, route }: SignUpProps<'Location'>): ReactNode {
  const { t } = useTranslation('account');
  const next = async (area?: AreaChoice): Promise<void> =>
    navigation.navigate('Identity', { ...route.params, area });
  return (
    <StepScreen
      step="location"
      footer={<Button look="link" label={t('signUp.location.skip')} onPress={next} />}
    >
      <AreaChooser save={next} />
    </StepScreen>
  );
}
