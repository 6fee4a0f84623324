import { destinations, STACK_IDS } from './destinations';

/** The destinations that are not tabs and open without parameters. */
export const PINNABLE_IDS = STACK_IDS.filter(id => destinations[id].keywords !== undefined);
