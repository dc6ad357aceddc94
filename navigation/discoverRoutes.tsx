import { Stack } from './Stack';

export const discoverRoutes = <Stack.Group>{null}</Stack.Group>;
