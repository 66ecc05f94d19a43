import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable, Text } from '../../../components';
import type { LegalParams } from './LegalScreen';

export function LegalLinks({ onOpen }: { onOpen(params: LegalParams): void }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <View className="flex-row flex-wrap gap-x-6">
      {(['terms', 'privacy'] as const).map((document) => (
        <Tappable
          key={document}
          onPress={() => onOpen({ document })}
          className="min-h-11 justify-center"
        >
          <Text variant="label" tone="muted" className="underline">
            {t(`${document}.title`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
