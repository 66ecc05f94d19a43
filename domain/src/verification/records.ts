import type { Role } from '../account/records';
import type { Day } from '../core';

/** One try at the ID check. Read by its submitter and by admins. */
export interface VerificationSubmission {
  id: string;
  userId: string;
  /** Copied for the reviewer, who can't read the account. */
  displayName: string;
  roles: Role[];
  legalName: string;
  dob: Day;
  /** Null once the images are deleted. */
  idImageKey: string | null;
  selfieKey: string | null;
  /** A withdrawn one lasts only until its images are deleted. */
  status: 'pending' | 'verified' | 'rejected' | 'withdrawn';
  /** Rejected after having been approved. */
  isRevoked: boolean;
  reason: string | null;
  /** Why the try before this one was rejected or revoked. */
  earlierReason: string | null;
  reviewerId: string | null;
  reviewerName: string | null;
  reviewedAt: Date | null;
  /** Set with a decision, and cleared once all that follows from it is done. */
  needsFollowUp: boolean;
  createdAt: Date;
}

export interface VerificationCollections {
  verificationSubmissions: VerificationSubmission;
}
