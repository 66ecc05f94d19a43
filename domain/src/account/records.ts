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

export interface AccountCollections {
  users: User;
}
