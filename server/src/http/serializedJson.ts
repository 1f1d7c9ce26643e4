/** A response body that is already JSON text, so that it is sent without parsing it first. */
export class SerializedJson {
  constructor(readonly text: string) {}
}
