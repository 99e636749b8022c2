import { readFileSync } from 'node:fs';
import path from 'node:path';

import { printParseErrorCode, visit } from 'jsonc-parser';
import { z } from 'zod';

/** One fault in the catalogue. `file` is relative to the content directory. */
export type CatalogueIssue = { file: string; location?: string; message: string };

export type ReadResult<Value> = { value?: Value; issues: CatalogueIssue[] };

/** `JSON.parse` omits the position from several of its messages, so a scanner locates the error. */
function findSyntaxIssues(file: string, text: string): CatalogueIssue[] {
  const issues: CatalogueIssue[] = [];
  const addIssue = (line: number, column: number, message: string): void => {
    issues.push({ file, location: `line ${line + 1}, column ${column + 1}`, message });
  };
  visit(
    text,
    {
      onError: (code, _offset, _length, line, column) =>
        addIssue(line, column, `Invalid JSON (${printParseErrorCode(code)}).`),
      onLiteralValue: (value: unknown, _offset, _length, line, column) => {
        if (typeof value === 'string' && /\p{Cc}/u.test(value)) {
          addIssue(line, column, 'Text must not hold a line break, tab or other control character.');
        }
      },
    },
    { disallowComments: true },
  );
  // Later errors are consequences of the first.
  return issues.slice(0, 1);
}

/** Reads `file` as UTF-8 JSON, with or without a byte order mark, and validates it against `schema`. */
export function readJsonFile<Value>(
  contentDirectory: string,
  file: string,
  schema: z.ZodType<Value>,
): ReadResult<Value> {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path.join(contentDirectory, file)));
  } catch (error) {
    return { issues: [{ file, message: `Cannot be read as UTF-8 text (${String(error)}).` }] };
  }

  const syntaxIssues = findSyntaxIssues(file, text);
  if (syntaxIssues.length > 0) return { issues: syntaxIssues };

  const result = schema.safeParse(JSON.parse(text));
  if (result.success) return { value: result.data, issues: [] };
  return {
    issues: result.error.issues.map((issue) => ({
      file,
      location: z.core.toDotPath(issue.path),
      message: issue.message,
    })),
  };
}
