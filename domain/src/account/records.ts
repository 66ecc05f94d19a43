import type { City } from '../places/records';

export type Role = 'member' | 'entertainer' | 'promoter' | 'admin';
export type VerificationStatus = 'none' | 'pending' | 'verified' | 'rejected';
export type Language = 'en' | 'de';

/** Read by its owner alone. It exists once sign-up is finished, and its id is the sign-in's uid. */
export interface User {
  id: string;
  authId: string;
  displayName: string;
  email: string;
  phone: string | null;
  avatarKey: string | null;
  roles: Role[];
  city: City | null;
  /** The device's position, where the person shares it. */
  lat: number | null;
  lng: number | null;
  language: Language;
  verification: VerificationStatus;
  verifiedAt: Date | null;
  blockedUserIds: string[];
  savedActIds: string[];
  mutedTopics: string[];
  termsAcceptedAt: Date;
  createdAt: Date;
}

/** Its id is a hash of the address. Nobody but the server reads it. */
export interface SignInCode {
  id: string;
  /** Null once the code is used. */
  hash: string | null;
  salt: string;
  triesLeft: number;
  expiresAt: Date;
  /** The last few mails, newest first. */
  sentAt: Date[];
}

/** What deleting an account waits for. */
export type Obligation =
  'openBookings' | 'disputeWindow' | 'liveEvents' | 'unsentMoney' | 'upcomingTickets';

/** A deletion under way, so that the sweep can finish one that was cut off. Its id is the user's. */
export interface AccountClosure {
  id: string;
  /** What to give back if the deletion must wait after all. Null once erasing has begun. */
  restorable: Pick<User, 'roles' | 'verification'> | null;
  createdAt: Date;
}

export interface AccountCollections {
  users: User;
  signInCodes: SignInCode;
  accountClosures: AccountClosure;
}
