import type { Router } from 'express';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Site } from '../site';
import { mediaRouter } from './mediaRouter';
import { createPeople } from './people';

export function mediaRoutes({ standIns, app }: Site): Router {
  return mediaRouter(standIns.media, createPeople(getAuth(app), getFirestore(app)));
}
