import type { Findings } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  Loaded,
  Pill,
  SearchField,
  Text,
} from '../../components';
import { useFormat } from '../../locales/format';
import { useAnswer } from '../../services/core/actions';
import { UNSAVED } from '../../services/core/live';
import { ConsolePage } from '../admin/ConsolePage';
import type { SectionProps } from '../admin/ConsoleSection';
import { usePartyName } from '../bookings/usePartyName';
import { useAppNavigation } from '../navigation';
import { RevokeButton } from '../verification/console/RevokeButton';

function Found({
  findings: { user, bookings, orders },
  onSelect,
}: {
  findings: Findings;
  onSelect(id: string): void;
}): ReactNode {
  const { t } = useTranslation('support');
  const format = useFormat();
  const nameOf = usePartyName();
  const navigation = useAppNavigation();
  if (!user && bookings.length + orders.length === 0)
    return <EmptyState icon="magnify-close" title={t('lookUp.nothing')} body={t('lookUp.hint')} />;
  return (
    <>
      {user && (
        <Card className="flex-row items-center">
          <Avatar name={user.displayName} mediaKey={user.avatarKey} size={64} />
          <View className="flex-1 gap-1">
            <Text variant="section">{user.displayName}</Text>
            <Text selectable>{user.email}</Text>
            <Text variant="caption">
              {t('lookUp.joined', {
                date: format.date(user.createdAt, undefined, { dateStyle: 'long' }),
              })}
            </Text>
            <View className="flex-row flex-wrap gap-2">
              <Pill
                tone={user.verification === 'verified' ? 'trust' : 'warn'}
                label={t(`lookUp.verification.${user.verification}`)}
              />
              {user.roles.map((role) => (
                <Pill key={role} label={t(`lookUp.roles.${role}`)} />
              ))}
            </View>
          </View>
          {user.verification === 'verified' && (
            <RevokeButton userId={user.id} name={user.displayName} />
          )}
        </Card>
      )}
      {bookings.length > 0 && (
        <ListGroup title={t('lookUp.bookings')}>
          {bookings.map((booking) => (
            <ListRow
              key={booking.id}
              title={`${nameOf(booking, 'customer')} · ${nameOf(booking, 'entertainer')}`}
              subtitle={format.span(booking, booking.timeZone)}
              value={format.money(booking.totalCents, booking.currency)}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
            />
          ))}
        </ListGroup>
      )}
      {orders.length > 0 && (
        <ListGroup title={t('lookUp.orders')}>
          {orders.map((order) => (
            <ListRow
              key={order.id}
              title={`${order.event.title} · ${order.qty} × ${order.tierName}`}
              subtitle={[
                order.buyerName,
                format.dateTime(order.createdAt),
                order.refundedQty > 0 && t('lookUp.refunded', { count: order.refundedQty }),
              ]
                .filter(Boolean)
                .join(' · ')}
              value={format.money(order.totalCents, order.currency)}
              trailing={
                <Pill
                  tone={order.state === 'paid' ? 'good' : 'muted'}
                  label={t(`lookUp.order.${order.state}`)}
                />
              }
              onPress={user ? undefined : () => onSelect(order.buyerId)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function LookUpSection({ selectedId, onSelect }: SectionProps): ReactNode {
  const { t } = useTranslation('support');
  const [typed, setTyped] = useState('');
  // Kept out of the address, since it may be someone's email.
  const [asked, setAsked] = useState('');
  const text = selectedId ?? asked;
  const findings = useAnswer(
    'support',
    'lookUp',
    { text },
    { enabled: text !== '', meta: UNSAVED, gcTime: 0, refetchOnWindowFocus: false },
  );
  const ask = (): void => {
    setAsked(typed.trim());
    onSelect(undefined);
  };
  return (
    <ConsolePage>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t('lookUp.field')}
            maxLength={320}
            autoCapitalize="none"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={ask}
          />
        </View>
        <Button label={t('lookUp.action')} onPress={ask} />
      </View>
      {text ? (
        <Loaded source={findings}>
          {(found) => <Found findings={found} onSelect={onSelect} />}
        </Loaded>
      ) : (
        <EmptyState icon="magnify" tone="muted" title={t('lookUp.start')} body={t('lookUp.hint')} />
      )}
    </ConsolePage>
  );
}
