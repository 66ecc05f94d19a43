import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Screen, Text } from '../../../components';

export type LegalParams = { document: 'terms' | 'privacy' };

export function LegalScreen({ route }: { route: { params: LegalParams } }): ReactNode {
  const { t } = useTranslation('account');
  // A link can name any document.
  const name = route.params.document === 'privacy' ? 'privacy' : 'terms';
  const sections: Record<string, { title: string; body: string }> = t(`${name}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen title={t(`${name}.title`)}>
      {Object.values(sections).map(({ title, body }) => (
        <Card key={title}>
          <Text role="heading" variant="card">
            {title}
          </Text>
          <Text tone="muted" selectable>
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
