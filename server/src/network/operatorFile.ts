import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { operatorSchema, type OperatorSettings } from './operatorSchema';
import { messageOf, NetworkError, operatorMistake, placeOf, quoted } from './problems';

export const OPERATOR_FILE = 'operator.json';
const MAX_BYTES = 5_000_000;

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

export function operatorJsonSchema(): object {
  return z.toJSONSchema(operatorSchema, { io: 'input', target: 'draft-7' });
}

function keysAllowedAt(steps: readonly PropertyKey[]): string[] {
  let schema: JsonSchema | undefined = operatorJsonSchema();
  for (const step of steps)
    schema = typeof step === 'number' ? schema?.items : schema?.properties?.[String(step)];
  return (schema?.anyOf ?? [schema]).flatMap((choice) => Object.keys(choice?.properties ?? {}));
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'unrecognized_keys') {
    return `${quoted(issue.keys[0])} is unknown; expected one of ${keysAllowedAt(issue.path).join(', ')}`;
  }
  const message = issue.message
    .replace(/^[A-Z][a-z ]+: /, '')
    .replace('received undefined', 'but it is missing');
  return typeof issue.input === 'string' ? `${message} (it is ${quoted(issue.input)})` : message;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const [, cause, position] = /^(.*) in JSON at position (\d+)/.exec(messageOf(error)) ?? [];
    const line = text.slice(0, Number(position)).split(/\r\n?|\n/).length;
    const place = position ? placeOf(OPERATOR_FILE, line) : OPERATOR_FILE;
    throw new NetworkError(place, `it is not valid JSON (${cause ?? messageOf(error).replace(/\s+/g, ' ')})`);
  }
}

export function parseOperatorFile(text: string): OperatorSettings {
  const result = operatorSchema.safeParse(parseJson(text), { reportInput: true });
  if (result.success) return result.data;
  // A misspelt key also makes the right one go missing; the misspelling is the more useful to hear of.
  const { issues } = result.error;
  const issue = issues.find(({ code }) => code === 'unrecognized_keys') ?? issues[0];
  throw operatorMistake(z.core.toDotPath(issue.path), describeIssue(issue));
}

export async function readOperatorFile(dir: string): Promise<OperatorSettings> {
  const file = path.join(dir, OPERATOR_FILE);
  let text: string;
  try {
    if ((await stat(file)).size > MAX_BYTES) throw new Error('it is larger than the limit of 5 MB');
    text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    throw operatorMistake('', `it can't be read as UTF-8 text (${messageOf(error)})`);
  }
  return parseOperatorFile(text);
}
