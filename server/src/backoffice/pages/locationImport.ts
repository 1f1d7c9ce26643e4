import {type ErrorRequestHandler, type RequestHandler, type Response, Router} from 'express';
import multer from 'multer';
import type {Context} from '../../context.ts';
import {filterListing} from '../../db/listing.ts';
import {ProblemError} from '../../http/problem.ts';
import {createTextSchema} from '../../http/schemas.ts';
import {
  formatImportCounts,
  importLocations,
  MAX_IMPORT_BYTES,
  previewImport,
} from '../../modules/locationImport/service.ts';
import {consumeUpload, getUpload, storeUpload} from '../../modules/operators/uploadService.ts';
import {commitChange} from '../commitChange.ts';
import {parseId, parseTabbedListingQuery, readFormValues} from '../input.ts';
import {BASE_PATH, renderPage} from '../rendering.ts';

const TABS = ['all', 'created', 'merged', 'duplicate', 'skipped', 'invalid'] as const;

const creditSchema = createTextSchema(0, 200).default('');
const fileNameSchema = createTextSchema(1, 200).catch('Uploaded file');

const parseMultipartBody = multer({
  defParamCharset: 'utf8',
  limits: {fileSize: MAX_IMPORT_BYTES, fields: 2, fieldSize: 4096},
}).single('file');

function renderFormErrors(response: Response, status: number, errors: object): void {
  renderPage(response.status(status), 'import', {values: readFormValues(response.req), errors});
}

/** Must run before the CSRF check, because the token is a field of the multipart body. */
export const parseImportForm: RequestHandler = (request, response, next) => {
  parseMultipartBody(request, response, error => {
    if (!error) {
      next();
    } else if (error.code === 'LIMIT_FILE_SIZE') {
      renderFormErrors(response, 413, {
        file: 'The file is larger than 10 MiB. Split it into smaller files.',
      });
    } else {
      renderFormErrors(response, 400, {file: 'The upload failed. Choose the file again.'});
    }
  });
};

/** An upload that was imported or has expired leads back to the form. */
const showExpiredUpload: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ProblemError && error.code === 'not_found') {
    renderFormErrors(response, 404, {file: error.message});
  } else {
    next(error);
  }
};

export function createImportRouter(context: Context): Router {
  const {database, clock} = context;
  const router = Router();

  router.get('/import', (_request, response) => renderPage(response, 'import'));

  router.post('/import', async ({file, body}, response) => {
    const sourceCredit = creditSchema.safeParse(body.sourceCredit).data;
    if (sourceCredit === undefined) {
      return renderFormErrors(response, 400, {sourceCredit: 'Use at most 200 characters of text.'});
    }
    if (!file) {
      return renderFormErrors(response, 400, {file: 'Choose a file.'});
    }
    const id = await storeUpload(context, {
      fileName: fileNameSchema.parse(file.originalname),
      sourceCredit,
      bytes: file.buffer,
    });
    response.redirect(303, `${BASE_PATH}/import/${id}`);
  });

  router.get('/import/:id', async (request, response) => {
    const id = parseId(request.params.id);
    const query = parseTabbedListingQuery(request, TABS);
    const upload = await getUpload(context, id);
    try {
      const {rows, counts, sourceCredit} = await previewImport(database, upload);
      const tabRows = rows.filter(
        ({outcome}) => query.status === 'all' || outcome === query.status,
      );
      const listing = filterListing(tabRows, query, ({location, reason}) => [
        location?.name,
        location?.address,
        location?.city,
        reason,
      ]);
      renderPage(response, 'importPreview', {
        id,
        fileName: upload.fileName,
        counts,
        rowCount: rows.length,
        sourceCredit,
        query,
        listing,
      });
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      renderPage(response.status(error.status), 'import', {
        values: upload,
        errors: {file: error.message},
      });
    }
  });

  router.post('/import/:id/confirm', async (request, response) => {
    const id = parseId(request.params.id);
    const {fileName} = await getUpload(context, id);
    await commitChange(context, response, {
      action: 'locations_imported',
      subjectId: fileName,
      apply: async transaction =>
        importLocations(transaction, await consumeUpload(context, transaction, id), clock.now()),
      describe: formatImportCounts,
      nextPath: '/locations',
    });
  });

  router.use('/import/:id', showExpiredUpload);

  return router;
}
