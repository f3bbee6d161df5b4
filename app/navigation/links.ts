import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_PREFIX } from '../utils/signInLink';
import { STACK_SCREENS, TAB_SCREENS, type ScreenRow, type StackRoutes } from './routes';

/** The params that are not text. */
const parse = { lowStock: (value: string): boolean => value === 'true' };

const addressesOf = (table: Record<string, ScreenRow>): object =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, { path, parse }]));

export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    path: 'app',
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: addressesOf(TAB_SCREENS) }, ...addressesOf(STACK_SCREENS) },
  },
};
