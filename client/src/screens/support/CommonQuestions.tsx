import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '../../components';

const TOPICS = ['cancel', 'noShow', 'payout', 'tickets', 'masking', 'verification'] as const;

export function CommonQuestions({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation('support');
  const [open, setOpen] = useState<string | null>(null);
  return (
    <ListGroup title={title}>
      {TOPICS.map((topic) => (
        <ListRow
          key={topic}
          title={t(`questions.${topic}.question`)}
          subtitle={open === topic ? t(`questions.${topic}.answer`) : undefined}
          trailing={<Icon name={open === topic ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setOpen(open === topic ? null : topic)}
        />
      ))}
    </ListGroup>
  );
}
