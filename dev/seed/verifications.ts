import { after, HOUR, type Role } from '@footlight/domain';
import { list } from '../../server/src/core/read';
import { LOGINS } from '../logins';
import { AUSTIN } from '../world/cities';
import { addPerson } from '../world/people';
import { addSubmission } from '../world/verifications';
import type { World } from '../world/world';
import { drawPortrait } from './art/portrait';
import { drawIdCard } from './idCard';

type Applicant = [
  id: string,
  name: string,
  role: Role,
  dob: string,
  hoursAgo: number,
  rejectedFor?: string,
];

const APPLICANTS: Applicant[] = [
  ['applicant-ines', 'Inés Calderón', 'entertainer', '1996-03-08', 5],
  [
    'applicant-omar',
    'Omar Whitfield',
    'promoter',
    '1988-11-23',
    3,
    'Glare hides the birth date on your ID. Please take the photo again.',
  ],
  ['applicant-yuki', 'Yuki Brennan', 'member', '2001-07-30', 1],
];

/** The people who were seeded as verified get the record that their approval would have left. */
async function recordPastApprovals(world: World): Promise<void> {
  const verified = await list(
    world.collection('users').where('verification', '==', 'verified').limit(200),
  );
  const batch = world.db.batch();
  verified.forEach(({ id: userId, displayName, roles, verifiedAt, createdAt }, turn) => {
    if (userId === LOGINS.admin.id) return;
    const ref = world.collection('verificationSubmissions').doc(`approved-${userId}`);
    batch.set(ref, {
      id: ref.id,
      userId,
      displayName,
      roles,
      legalName: displayName,
      dob: `${1978 + (turn % 22)}-0${1 + (turn % 9)}-${10 + (turn % 18)}`,
      idImageKey: null,
      selfieKey: null,
      status: 'verified',
      isRevoked: false,
      reason: null,
      earlierReason: null,
      reviewerId: LOGINS.admin.id,
      reviewerName: LOGINS.admin.name,
      reviewedAt: verifiedAt,
      needsFollowUp: false,
      createdAt,
    });
  });
  await batch.commit();
}

async function seedApplicant(
  world: World,
  [id, legalName, role, dob, hoursAgo, reason]: Applicant,
): Promise<void> {
  const earlier = (hours: number): World =>
    world.at(after(world.now(), -(hoursAgo + hours) * HOUR));
  await addPerson(earlier(30), {
    id,
    displayName: legalName,
    city: AUSTIN,
    roles: [...new Set<Role>(['member', role])],
  });
  const selfie = await drawPortrait(id);
  const papers = { legalName, dob, selfie, idImage: await drawIdCard(selfie, legalName, dob) };
  if (reason) {
    const submissionId = await addSubmission(earlier(26), id, papers);
    await earlier(20).call(LOGINS.admin.id, 'verification', 'reject', { submissionId, reason });
  }
  await addSubmission(earlier(0), id, papers);
}

export async function seedVerifications(world: World): Promise<void> {
  await Promise.all([
    recordPastApprovals(world),
    ...APPLICANTS.map((applicant) => seedApplicant(world, applicant)),
  ]);
}
