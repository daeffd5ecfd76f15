import { MAX_UPLOAD_BYTES, type Upload } from '@quiz/core/uploads/upload';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { everyMinute } from '../jobs';
import { allowMedia } from '../media/access';
import { redraw } from './picture';
import { keepUpload, mayReadUpload, sweepUnusedUploads } from './store';

export function uploadRoutes(app: FastifyInstance, context: Context): void {
  allowMedia(context, (user, key) => mayReadUpload(context.db, user, key));
  everyMinute(context, () => sweepUnusedUploads(context));

  // The body is the file itself, and is judged by its content, whatever type it is said to have.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post('/uploads', { ...allow('teacher'), bodyLimit: MAX_UPLOAD_BYTES }, async (request): Promise<Upload> => {
    return { imageKey: await keepUpload(context, callerOf(request).schoolId, await redraw(request.body)) };
  });
}
