import {type Response, Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../context.ts';
import {parseInput, ProblemError, problemSchema} from '../../http/problem.ts';
import {locationInputSchema, MAX_COURT_COUNT} from '../../modules/locations/schemas.ts';
import {setLocationStatus} from '../../modules/locations/service.ts';
import {
  editLocation,
  getAnyLocation,
  hideLocation,
  searchLocations,
  searchReports,
} from '../../modules/operators/moderationService.ts';
import {commitChange} from '../commitChange.ts';
import {parseId, parseTabbedListingQuery, readFormValues} from '../input.ts';
import {renderPage} from '../rendering.ts';

function createNumberFieldSchema(schema: z.ZodNumber, message: string) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? NaN : Number(text.replace(',', '.'))))
    .refine(value => schema.safeParse(value).success, message);
}

const {lat, lon, courtCount} = locationInputSchema.shape;
const locationFormSchema = z.object({
  ...locationInputSchema.shape,
  lat: createNumberFieldSchema(lat, 'Must be a latitude such as 52.3543'),
  lon: createNumberFieldSchema(lon, 'Must be a longitude such as 4.8965'),
  courtCount: createNumberFieldSchema(
    courtCount,
    `Must be a whole number from 1 to ${MAX_COURT_COUNT}`,
  ),
  isClub: z.stringbool().default(false),
});

const REFUSAL_ERRORS: Record<string, Record<string, string>> = {
  position_outside_region: {lat: 'The position must lie in the Netherlands or Belgium'},
  courts_managed_by_club: {courtCount: "The club's board manages its courts in the app"},
};

/** Returns a message for each field to which `error` applies, or undefined for any other error. */
function findFieldErrors(error: unknown): Record<string, string> | undefined {
  if (!(error instanceof ProblemError)) {
    return undefined;
  }
  const errors = problemSchema.shape.errors.parse(error.extensions.errors);
  return errors
    ? Object.fromEntries(errors.map(({field, message}) => [field, message]))
    : REFUSAL_ERRORS[error.code];
}

export function createLocationsRouter(context: Context): Router {
  const {database} = context;
  const router = Router();

  async function renderLocationPage(
    response: Response,
    id: string,
    form?: {values: object; errors: object},
  ) {
    const location = await getAnyLocation(database, id);
    const reports = await searchReports(database, 'open', {search: id, page: 1});
    renderPage(response, 'location', {location, reports: reports.rows, values: location, ...form});
  }

  router.get('/locations', async (request, response) => {
    const query = parseTabbedListingQuery(request, ['active', 'hidden']);
    renderPage(response, 'locations', {
      query,
      listing: await searchLocations(database, query.status, query),
    });
  });

  router.get('/locations/:id', (request, response) =>
    renderLocationPage(response, parseId(request.params.id)),
  );

  router.post('/locations/:id', async (request, response) => {
    const id = parseId(request.params.id);
    try {
      const values = parseInput(locationFormSchema, request.body);
      await commitChange(context, response, {
        action: 'location_edited',
        subjectId: id,
        apply: transaction => editLocation(context, transaction, id, values),
        describe: fieldNames => `Changed: ${fieldNames.join(', ') || 'nothing'}`,
        nextPath: `/locations/${id}`,
      });
    } catch (error) {
      const errors = findFieldErrors(error);
      if (!errors) {
        throw error;
      }
      await renderLocationPage(response.status(422), id, {values: readFormValues(request), errors});
    }
  });

  router.post('/locations/:id/hide', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'location_hidden',
      subjectId: id,
      apply: transaction => hideLocation(context, transaction, id),
      nextPath: `/locations/${id}`,
    });
  });

  router.post('/locations/:id/restore', (request, response) => {
    const id = parseId(request.params.id);
    return commitChange(context, response, {
      action: 'location_restored',
      subjectId: id,
      apply: transaction => setLocationStatus(transaction, id, 'active'),
      nextPath: `/locations/${id}`,
    });
  });

  return router;
}
