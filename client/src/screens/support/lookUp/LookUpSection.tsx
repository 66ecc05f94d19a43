import { MAX_LOOK_UP_LENGTH } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, SearchField } from '../../../components';
import { ConsolePage } from '../../admin/ConsolePage';
import type { SectionProps } from '../../admin/ConsoleSection';
import { LookUpResult } from './LookUpResult';

export function LookUpSection({ selectedId = '' }: SectionProps): ReactNode {
  const { t } = useTranslation('support');
  const [inputText, setInputText] = useState('');
  // Kept out of the URL, since it may be an email address.
  const [submittedText, setSubmittedText] = useState(selectedId);
  const submitSearch = (): void => setSubmittedText(inputText.trim());
  return (
    <ConsolePage>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t('lookUp.field')}
            maxLength={MAX_LOOK_UP_LENGTH}
            autoCapitalize="none"
            autoFocus={!selectedId}
            value={inputText}
            onChangeText={setInputText}
            onSubmitEditing={submitSearch}
          />
        </View>
        <Button label={t('lookUp.action')} onPress={submitSearch} />
      </View>
      {submittedText ? (
        <LookUpResult text={submittedText} />
      ) : (
        <EmptyState icon="magnify" tone="muted" title={t('lookUp.start')} body={t('lookUp.hint')} />
      )}
    </ConsolePage>
  );
}
