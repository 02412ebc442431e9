import { accountRoutes } from './routes/account';
import { authRoutes, signInCodeRoutes } from './routes/auth';
import { billingRoutes } from './routes/billing';
import { fileRoutes } from './routes/files';
import { generateRoutes } from './routes/generate';
import { healthRoutes } from './routes/health';
import { syncRoutes } from './routes/sync';
import { tutorRoutes } from './routes/tutor';

/** Every route of the API. The server must handle each, and the client can call no other. */
export const ROUTES = {
  ...healthRoutes,
  ...syncRoutes,
  ...fileRoutes,
  ...generateRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...tutorRoutes,
  ...signInCodeRoutes,
  ...accountRoutes,
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
