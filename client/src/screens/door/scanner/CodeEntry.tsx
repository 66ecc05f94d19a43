import { DOOR_LIMITS, readTicketMark } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, TextField } from '../../../components';
import type { DoorScans } from '../../../services/door/scans';

export function CodeEntry({ check }: Pick<DoorScans, 'check'>): ReactNode {
  const { t } = useTranslation('door');
  const [code, setCode] = useState('');
  const [refusedCode, setRefusedCode] = useState<string>();

  const submit = async (): Promise<void> => {
    if (!readTicketMark(code)) return setRefusedCode(code);
    setRefusedCode(undefined);
    const scan = await check({ code });
    // Keeps a mistyped code for correction, and a newer code that was typed during the call.
    if (scan && scan.outcome !== 'notATicket')
      setCode((current) => (current === code ? '' : current));
  };

  return (
    <Card>
      <TextField
        label={t('entry.label')}
        hint={t('entry.hint')}
        error={code === refusedCode ? t('entry.invalid') : undefined}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        submitBehavior="submit"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        maxLength={DOOR_LIMITS.codeLength}
      />
      <Button label={t('entry.submit')} needsNetwork onPress={submit} />
    </Card>
  );
}
