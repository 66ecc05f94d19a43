import type { Departure } from '../../core/departure';
import { unindexAct } from './indexAct';

/** The index holds a copy of the stage name. */
export const departure: Departure = { erase: unindexAct };
