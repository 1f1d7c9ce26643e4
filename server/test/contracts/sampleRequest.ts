type Fields = Record<string, unknown>;

export interface SampleRequest {
  method: string;
  /** With `{name}` for each of `params`. */
  path: string;
  headers?: Record<string, string>;
  params?: Fields;
  query?: Fields;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent URL-encoded, or as multipart together with `file`. */
  form?: Fields;
  file?: {name: string; content: string};
  /** Replaces the serialized `body` or `form`. */
  rawBody?: string | Buffer;
}

export function createBearerHeaders({token}: {token: string}) {
  return {authorization: `Bearer ${token}`};
}

function convertToText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** Leaves percent signs as they are, so that a value can hold an invalid escape sequence. */
function encodeComponent(value: unknown): string {
  const wellFormedText = Buffer.from(convertToText(value)).toString();
  return encodeURIComponent(wellFormedText).replaceAll('%25', '%');
}

/** An array repeats its field, an object gives `name[key]`, and an undefined value omits the field. */
function listEntries(fields: Fields): [string, unknown][] {
  return Object.entries(fields).flatMap(([name, value]): [string, unknown][] => {
    if (typeof value === 'object' && value !== null) {
      return Object.entries(value).map(([key, item]) => [
        Array.isArray(value) ? name : `${name}[${key}]`,
        item,
      ]);
    }
    return value === undefined ? [] : [[name, value]];
  });
}

function encodeFields(fields: Fields): string {
  return listEntries(fields)
    .map(([name, value]) => `${encodeComponent(name)}=${encodeComponent(value)}`)
    .join('&');
}

export function formatUrl({path, params = {}, query}: SampleRequest): string {
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) => encodeComponent(params[name]));
  return query ? `${pathname}?${encodeFields(query)}` : pathname;
}

function serializeBody({body, form, file}: SampleRequest): Blob | FormData | undefined {
  if (file) {
    const data = new FormData();
    listEntries(form ?? {}).forEach(([name, value]) => data.append(name, convertToText(value)));
    data.append('file', new Blob([convertToText(file.content)]), convertToText(file.name));
    return data;
  }
  if (form) {
    return new Blob([encodeFields(form)], {type: 'application/x-www-form-urlencoded'});
  }
  return body === undefined
    ? undefined
    : new Blob([JSON.stringify(body)], {type: 'application/json'});
}

export async function sendRequest(server: {url: string}, request: SampleRequest) {
  const response = await fetch(server.url + formatUrl(request), {
    method: request.method,
    headers: request.headers,
    body: request.rawBody ?? serializeBody(request),
    redirect: 'manual',
  });
  return {status: response.status, headers: response.headers, text: await response.text()};
}
