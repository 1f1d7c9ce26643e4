import openApiDocument from '../../openapi.json' with {type: 'json'};
import type {Access} from '../../src/http/route.ts';

interface JsonSchema {
  $ref?: string;
  properties?: Record<string, {enum?: string[]}>;
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
}

interface OperationObject {
  operationId: string;
  'x-access': Access;
  parameters?: {in: string; name: string}[];
  requestBody?: {content: {'application/json': {schema: JsonSchema}}};
  responses: Record<string, {description: string}>;
}

const {paths, components} = openApiDocument as unknown as {
  paths: Record<string, Record<string, OperationObject>>;
  components: {schemas: Record<string, JsonSchema>};
};

function listProperties({$ref, allOf = [], properties}: JsonSchema): JsonSchema['properties'] {
  return $ref
    ? listProperties(components.schemas[$ref.split('/').at(-1)])
    : Object.assign({}, ...allOf.map(listProperties), properties);
}

/** Every route of openapi.json. */
export const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    id: operation.operationId,
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
    responses: operation.responses,
    queryNames: (operation.parameters ?? [])
      .filter(parameter => parameter.in === 'query')
      .map(parameter => parameter.name),
    bodyNames: Object.keys(
      listProperties(operation.requestBody?.content['application/json'].schema ?? {}),
    ),
  })),
);

export type Operation = (typeof operations)[number];

/** The `type` of every socket command of openapi.json. */
export const commandTypes = components.schemas.SocketCommand.anyOf.flatMap(
  schema => listProperties(schema).type.enum,
);
