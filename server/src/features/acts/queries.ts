import {
  ACT_LIMITS,
  type AvailabilityRule,
  type BlockedDate,
  type Day,
  type Media,
  type Service,
} from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';

export function galleryOf(context: Context, id: string): Query<Media> {
  return context
    .collection('media')
    .where('ownerId', '==', id)
    .orderBy('order')
    .limit(ACT_LIMITS.mediaItems);
}

export function servicesOf(context: Context, id: string): Query<Service> {
  return context.collection('services').where('entertainerId', '==', id).limit(ACT_LIMITS.services);
}

export function weeklyHoursOf(context: Context, id: string): Query<AvailabilityRule> {
  return context
    .collection('availabilityRules')
    .where('entertainerId', '==', id)
    .limit(ACT_LIMITS.weeklyWindows);
}

export function queryBlockedDates(context: Context, id: string, firstDay: Day): Query<BlockedDate> {
  return context
    .collection('blockedDates')
    .where('entertainerId', '==', id)
    .where('date', '>=', firstDay)
    .orderBy('date')
    .limit(ACT_LIMITS.blockedDaysAhead + 1);
}
