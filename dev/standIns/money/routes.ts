import { Router } from 'express';
import type { Site } from '../site';

export function moneyRoutes(_site: Site): Router {
  return Router();
}
