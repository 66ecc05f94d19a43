import { LANGUAGES } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, ListGroup, ListRow, Sheet, toast, type IconName } from '../../../components';
import {
  savePreferences,
  usePreferences,
  type Preferences,
} from '../../../services/account/preferences';

interface Props {
  name: keyof Preferences;
  icon: IconName;
  choices: Preferences[keyof Preferences][];
}

function PreferenceRow({ name, icon, choices }: Props): ReactNode {
  const { t } = useTranslation('account');
  const current = usePreferences()[name];
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${name}`);
  const choose = (choice: string): void => {
    setIsOpen(false);
    savePreferences({ [name]: choice }).catch(toast.refusal);
  };
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={t(`settings.choices.${current}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {choices.map((choice) => (
            <ChoiceRow
              key={choice}
              title={t(`settings.choices.${choice}`)}
              isChecked={choice === current}
              onPress={() => choose(choice)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function AppearanceRow(): ReactNode {
  return (
    <PreferenceRow name="theme" icon="circle-half-full" choices={['system', 'light', 'dark']} />
  );
}

export function LanguageRow(): ReactNode {
  return <PreferenceRow name="language" icon="translate" choices={['system', ...LANGUAGES]} />;
}
