import { wallTimeOf } from '@quiz/core/bookings/wallTime';
import { correctionSchema, newSheetSchema, withdrawalSchema, type SheetContext } from '@quiz/core/sheets/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { notFound } from '../http/failure';
import { allow, callerOf } from '../http/guards';
import { limitOf } from '../http/listLimit';
import type { RecordPath } from '../http/recordPath';
import { validate } from '../http/validate';
import { listSheets, listSummaries, readVersions } from './read';
import { correctSheet, recordSheet, withdrawSheet } from './write';

/** Many times a full sheet, and too little for a list of rows that would be slow to check. */
const SHEET_BODY = { ...allow('teacher'), bodyLimit: 16_384 };

export function sheetRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  const atSchool = (request: FastifyRequest): SheetContext => ({
    today: wallTimeOf(context.now(), callerOf(request).timeZone).date,
  });

  app.get('/sheets', allow('signedIn'), (request) => listSheets(db, callerOf(request), limitOf(request)));

  app.get('/sheets/summaries', allow('teacher'), (request) => listSummaries(db, callerOf(request), limitOf(request)));

  app.get<RecordPath>('/sheets/:id/versions', allow('teacher'), async (request) => {
    const versions = await readVersions(db, callerOf(request), request.params.id);
    if (versions.length === 0) throw notFound('sheet');
    return versions;
  });

  app.post('/sheets', SHEET_BODY, (request) =>
    recordSheet(context, callerOf(request), validate(newSheetSchema, request.body, atSchool(request))),
  );

  app.put<RecordPath>('/sheets/:id', SHEET_BODY, (request) => {
    const correction = validate(correctionSchema, request.body, atSchool(request));
    return correctSheet(context, callerOf(request), request.params.id, correction);
  });

  app.post<RecordPath>('/sheets/:id/withdraw', allow('teacher'), (request) =>
    withdrawSheet(context, callerOf(request), request.params.id, validate(withdrawalSchema, request.body).version),
  );
}
