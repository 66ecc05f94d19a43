import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow, Sheet, Text } from '../../../components';
import { useFormat } from '../../../locales/format';

const CHECKS = [
  ['id', 'card-account-details-outline'],
  ['selfie', 'face-recognition'],
  ['age', 'calendar-check-outline'],
] as const;

export function IdBadge({ name, verifiedAt }: { name: string; verifiedAt: Date }): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Icon name="check-decagram" size={28} tone="trust" />}
          title={t('badge.title')}
          subtitle={t('badge.summary', {
            month: format.date(verifiedAt, undefined, { month: 'long', year: 'numeric' }),
          })}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet title={t('badge.heading')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>
          {t('badge.when', {
            name,
            date: format.date(verifiedAt, undefined, { dateStyle: 'long' }),
          })}
        </Text>
        <ListGroup>
          {CHECKS.map(([check, icon]) => (
            <ListRow
              key={check}
              icon={icon}
              title={t(`badge.${check}.title`)}
              subtitle={t(`badge.${check}.text`)}
            />
          ))}
        </ListGroup>
        <Text variant="caption">{t('badge.limits')}</Text>
      </Sheet>
    </>
  );
}
