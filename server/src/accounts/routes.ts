import * as schemas from '@quiz/core/accounts/schemas';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { addressOf } from '../http/address';
import { allow, callerOf, tokenOf } from '../http/guards';
import { validate } from '../http/validate';
import { everyMinute } from '../jobs';
import { changePassword, confirmPassword } from './credentials';
import { forgetOldGuesses } from './guesses';
import { removeStudent } from './removal';
import { join, signIn, signInWithResetCode } from './signIn';
import { forgetIdleTokens, revokeToken } from './tokens';
import { readUser } from './users';

export function accountRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  everyMinute(context, () => forgetOldGuesses(context));
  everyMinute(context, () => forgetIdleTokens(context));

  app.post('/auth/join', allow('anyone'), async (request) =>
    join(context, validate(schemas.joinSchema, request.body), addressOf(request)),
  );

  app.post('/auth/session', allow('anyone'), async (request) =>
    signIn(context, validate(schemas.signInSchema, request.body), addressOf(request)),
  );

  app.post('/auth/reset', allow('anyone'), async (request) =>
    signInWithResetCode(context, validate(schemas.passwordResetSchema, request.body), addressOf(request)),
  );

  app.delete('/auth/session', allow('signedIn'), async (request, reply) => {
    await revokeToken(db, tokenOf(request));
    return reply.status(204).send();
  });

  app.get('/me', allow('signedIn'), async (request) => callerOf(request));

  app.patch('/me', allow('signedIn'), async (request) => {
    const { id } = callerOf(request);
    const { category, language, pushToken } = validate(schemas.profileChangeSchema, request.body);
    const change = { category, language, pushToken };
    if (Object.values(change).some((value) => value !== undefined)) {
      await db.updateTable('users').set(change).where('id', '=', id).execute();
    }
    return readUser(db, id);
  });

  app.post('/me/password', allow('signedIn'), async (request, reply) => {
    const change = validate(schemas.passwordChangeSchema, request.body);
    await changePassword(context, callerOf(request), change, tokenOf(request));
    return reply.status(204).send();
  });

  app.post('/me/delete', allow('student'), async (request, reply) => {
    const { password } = validate(schemas.accountDeletionSchema, request.body);
    const { id } = await confirmPassword(context, callerOf(request), password, 'password');
    await removeStudent(context, id);
    return reply.status(204).send();
  });
}
