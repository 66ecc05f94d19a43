import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../provider/online';
import { Notice } from '../feedback/Notice';
import { Text } from '../text/Text';
import { BackButton } from './BackButton';
import { FormScrollView } from './FormScrollView';
import { HeroHeader } from './HeroHeader';
import { useBackOverride } from './useBackOverride';

interface Props extends PropsWithChildren {
  title?: string;
  /** A tab has a large title, no way back, and the tab bar under it. */
  isTab?: boolean;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** Replaces leaving the screen, for the header's arrow and Android's back button. */
  onBack?(): void;
  /** Replaces the header; null shows none. */
  header?: ReactNode;
  /** A picture from edge to edge that scrolls with the page, with Back and `actions` over it. */
  hero?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself; it then has no padding either. */
  scrolls?: boolean;
  offlineText?: string;
}

// About where the shortest hero has left the buttons over it.
const HERO_SCROLL = 160;
const FOOTER_PADDING = 16;
const COLUMN = 'w-full max-w-column self-center';

export function Screen({
  title,
  isTab,
  actions,
  onBack,
  header,
  hero,
  footer,
  scrolls = true,
  offlineText,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isPastHero, setIsPastHero] = useState(false);
  // A footer's own padding counts towards the inset.
  const bottomInset = isTab ? 0 : Math.max(0, insets.bottom - (footer ? FOOTER_PADDING : 0));
  useBackOverride(onBack);

  const titleBar = !hero && (
    <View
      className={`min-h-[60px] flex-row items-center gap-1 ${isTab ? 'px-4 pt-2' : 'pl-1.5 pr-3'}`}
    >
      {!isTab && <BackButton onPress={onBack} />}
      <Text
        role={title ? 'heading' : undefined}
        variant={isTab ? 'title' : 'card'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );

  return (
    // The offset lets the keyboard cover the inset, which would otherwise be a gap above it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className={COLUMN}>
          {header === undefined ? titleBar : header}
          {!isOnline && (
            <View className="px-4 py-2">
              <Notice
                icon="cloud-off-outline"
                tone="ink"
                title={offlineText ?? t('offline.banner')}
              />
            </View>
          )}
        </View>
        <View className={`flex-1 ${COLUMN}`}>
          {scrolls ? (
            <FormScrollView
              tabIndex={0}
              showsVerticalScrollIndicator={false}
              contentContainerClassName="grow"
              onScroll={
                hero
                  ? ({ nativeEvent }) => setIsPastHero(nativeEvent.contentOffset.y > HERO_SCROLL)
                  : undefined
              }
            >
              {hero}
              <View className={`grow gap-3 px-4 pb-6 ${hero ? 'pt-3' : 'pt-1'}`}>{children}</View>
            </FormScrollView>
          ) : (
            children
          )}
          {hero && (
            <HeroHeader title={title} actions={actions} isSolid={isPastHero} onBack={onBack} />
          )}
        </View>
        {footer && (
          <View className="bg-surface" style={{ paddingBottom: FOOTER_PADDING + bottomInset }}>
            <View className={`gap-2 px-4 pt-3 ${COLUMN}`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
