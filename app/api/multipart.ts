import { isNotNil } from 'es-toolkit';

/**
 * The `bodySerializer` of every upload. The generated one turns a phone's `{uri, name, type}`
 * file part into a JSON string.
 */
export function serializeMultipart(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, field] of Object.entries(body as object)) {
    for (const value of [field].flat().filter(isNotNil)) formData.append(name, value);
  }
  return formData;
}
