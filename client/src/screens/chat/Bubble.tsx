import type { Message } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Picture, Tappable, Text } from '../../components';

interface Props {
  message: Pick<Message, 'body'> & Partial<Message>;
  isMine: boolean;
  /** The time, or the state of a message on its way. */
  caption: string;
  /** Shows `caption` as an error. */
  hasAlert?: boolean;
  onPress?(): void;
}

export function Bubble({ message, isMine, caption, hasAlert, onPress }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const tone = isMine ? 'surface' : 'ink';
  const box = `max-w-[82%] gap-2 rounded-card px-3.5 py-2.5 ${isMine ? 'rounded-br bg-trust' : 'rounded-bl bg-surface'}`;
  const text = message.wasRemoved ? t('removed') : message.body;
  const content = (
    <>
      {message.link && (
        <Text variant="label" tone={tone}>
          {t(`about.${message.link.kind}`, { title: message.link.title })}
        </Text>
      )}
      {message.imageKey && (
        <Picture
          mediaKey={message.imageKey}
          label={t('photo')}
          className="h-44 w-48 rounded-control"
        />
      )}
      {text ? <Text tone={tone}>{text}</Text> : null}
    </>
  );
  return (
    <View className={`gap-1 py-1 ${isMine ? 'items-end' : 'items-start'}`}>
      {onPress ? (
        <Tappable onPress={onPress} className={box}>
          {content}
        </Tappable>
      ) : (
        <View className={box}>{content}</View>
      )}
      <View className="flex-row items-center gap-1 px-1">
        {hasAlert && <Icon name="alert-circle" size={14} tone="accent-ink" />}
        {message.wasMasked && <Icon name="shield-lock" size={14} tone="trust" />}
        <Text variant="caption" tone={hasAlert ? 'accent-ink' : 'muted'} className="shrink">
          {message.wasMasked ? `${t('masked')} · ${caption}` : caption}
        </Text>
      </View>
    </View>
  );
}
