import type {components, paths} from './schema';

export type Schemas = components['schemas'];
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends {responses: unknown} ? Path : never;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = paths[Path][M];
type JsonContent<Value> = {content: {'application/json': Value}};

export type ResponseBody<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends {
    responses: {200: JsonContent<infer Body>} | {201: JsonContent<infer Body>};
  }
    ? Body
    : void;

type ParameterOptions<Op> = Op extends {
  parameters: infer Parameters extends {path?: unknown; query?: unknown};
}
  ? Pick<Parameters, 'path' | 'query'> &
      (Parameters extends {header?: never} ? {idempotencyKey?: never} : {idempotencyKey: string})
  : never;

type BodyOptions<Op> = Op extends {requestBody: JsonContent<infer Body>}
  ? {body: Body}
  : {body?: never};

export type RequestOptions<M extends Method, Path extends keyof paths> = ParameterOptions<
  Operation<M, Path>
> &
  BodyOptions<Operation<M, Path>> & {signal?: AbortSignal};
