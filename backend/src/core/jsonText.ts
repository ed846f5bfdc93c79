/** JSON as PostgreSQL wrote it. A route sends it on without parsing it and printing it again. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export type Serializable<Value> = Value | JsonText<Value>;

export const serialize = (value: unknown) =>
  value instanceof JsonText ? value.text : JSON.stringify(value);
