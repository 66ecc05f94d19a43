import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** Numbered steps of a long form. `current` counts from 0. */
export function Steps({ names, current }: { names: string[]; current: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row items-center gap-1.5">
        {names.map((name, index) => {
          const fill = index <= current ? 'bg-accent' : 'bg-tint';
          return (
            <Fragment key={name}>
              {index > 0 && <View className={`h-[3px] flex-1 rounded-full ${fill}`} />}
              <View className={`h-7 w-7 items-center justify-center rounded-full ${fill}`}>
                {index < current ? (
                  <Icon name="check" size={16} tone="white" />
                ) : (
                  <Text
                    variant="label"
                    allowFontScaling={false}
                    tone={index === current ? 'white' : 'muted'}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
            </Fragment>
          );
        })}
      </View>
      <Text variant="caption">
        {t('step', { step: current + 1, total: names.length, name: names[current] })}
      </Text>
    </View>
  );
}
