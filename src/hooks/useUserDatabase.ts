import type { UserDatabase } from '~/db/user/userDatabase';

import { createRequiredContext } from './createRequiredContext';

export const [UserDatabaseContext, useUserDatabase] =
  createRequiredContext<UserDatabase>('UserDatabaseContext');
