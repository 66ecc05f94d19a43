import {
  ACT_LIMITS,
  actsRefusal,
  daysToBlock,
  type ActDetails,
  type AvailabilityRule,
  type Day,
  type DayRange,
  type Media,
  type Service,
  type ServiceTerms,
  type WeeklyWindow,
} from '@footlight/domain';
import { doc, serverTimestamp, writeBatch, type WriteBatch } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useRuntime } from '../../provider/runtime';
import { useWrite, type Write, type WriteOptions } from '../core/actions';
import { useCollections, type CollectionOf } from '../core/collections';

interface Edit {
  batch: WriteBatch;
  collection: CollectionOf;
  entertainerId: string;
}

const IN_FORM = { showsOwnError: true };

/** One batch, with the stamp on the profile that the rules ask for and the server's trigger follows. */
function useActEdit<Input>(
  fill: (edit: Edit, input: Input) => Partial<ActDetails> | void,
  options?: WriteOptions,
): Write<Input> {
  const { db } = useRuntime().firebase;
  const collection = useCollections();
  const entertainerId = useAccount().id;
  return useWrite(async (input: Input) => {
    const batch = writeBatch(db);
    const details = fill({ batch, collection, entertainerId }, input);
    await batch
      .update(doc(collection('entertainerProfiles'), entertainerId), {
        ...details,
        editedAt: serverTimestamp(),
      })
      .commit();
  }, options);
}

export function useSaveDetails(options?: WriteOptions): Write<Partial<ActDetails>> {
  return useActEdit((_edit, details) => details, options);
}

export function useReorderGallery(): Write<Media[]> {
  return useActEdit(
    ({ batch, collection }, gallery) =>
      gallery.forEach(({ id }, order) => batch.update(doc(collection('media'), id), { order })),
    IN_FORM,
  );
}

/** Without an id it takes the first one that `services` leaves free. */
export function useSaveService(services: Service[]): Write<ServiceTerms & { id?: string }> {
  return useActEdit(({ batch, collection, entertainerId }, terms) => {
    const ids = Array.from(
      { length: ACT_LIMITS.services },
      (_, slot) => `${entertainerId}_${slot}`,
    );
    const id = terms.id ?? ids.find((free) => services.every((service) => service.id !== free));
    if (!id) throw actsRefusal('tooManyServices', { limit: ACT_LIMITS.services });
    batch.set(doc(collection('services'), id), { ...terms, id, entertainerId });
  }, IN_FORM);
}

export function useReplaceHours(current: AvailabilityRule[]): Write<WeeklyWindow[]> {
  return useActEdit(({ batch, collection, entertainerId }, windows) => {
    if (windows.length > ACT_LIMITS.weeklyWindows)
      throw actsRefusal('tooManyWindows', { limit: ACT_LIMITS.weeklyWindows });
    const rules = collection('availabilityRules');
    const next = windows.map(({ weekday, startMin, endMin }, slot) => ({
      id: `${entertainerId}_${slot}`,
      entertainerId,
      weekday,
      startMin,
      endMin,
    }));
    for (const rule of next) batch.set(doc(rules, rule.id), rule);
    for (const { id } of current)
      if (next.every((rule) => rule.id !== id)) batch.delete(doc(rules, id));
  }, IN_FORM);
}

export function useBlockDays(today: Day): Write<DayRange & { reason: string | null }> {
  return useActEdit(({ batch, collection, entertainerId }, { reason, ...range }) => {
    for (const date of daysToBlock(range, today)) {
      const id = `${entertainerId}_${date}`;
      batch.set(doc(collection('blockedDates'), id), { id, entertainerId, date, reason });
    }
  });
}

export function useDeleteActRecords(name: 'services' | 'blockedDates'): Write<string[]> {
  return useActEdit(({ batch, collection }, ids) =>
    ids.forEach((id) => batch.delete(doc(collection(name), id))),
  );
}
