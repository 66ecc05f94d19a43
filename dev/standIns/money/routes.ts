import { Router, urlencoded } from 'express';
import type { Site } from '../site';
import { paymentPage } from './paymentPage';
import { payoutAccountPage } from './payoutAccountPage';

export function moneyRoutes(site: Site): Router {
  return Router()
    .use('/pay', urlencoded(), paymentPage(site))
    .use('/payout-account', urlencoded(), payoutAccountPage(site));
}
