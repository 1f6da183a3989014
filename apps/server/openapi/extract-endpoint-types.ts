import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import { camelCase } from 'es-toolkit/string';
import ts from 'typescript';
import type { Operation } from '../src/http/openapi';
import { SchemaBuilder, type JsonSchema } from './schema-builder';

const DOMAIN_DIRECTORY = fileURLToPath(new URL('../../../packages/domain/src', import.meta.url));
const ERRORS_PATH = join(DOMAIN_DIRECTORY, 'common/errors.ts');

const COMPILER_OPTIONS: ts.CompilerOptions = {
  strict: true,
  target: ts.ScriptTarget.ES2023,
  lib: ['lib.es2023.d.ts'],
  module: ts.ModuleKind.Preserve,
  types: [],
};

interface EndpointDeclaration {
  endpoint: Endpoint;
  symbol: ts.Symbol;
  /** The keys that lead to the endpoint within its exported object, innermost first. */
  keys: string[];
}

function listExports(program: ts.Program, path: string): ts.Symbol[] {
  const checker = program.getTypeChecker();
  const sourceFile = program.getSourceFile(path);
  const moduleSymbol = sourceFile && checker.getSymbolAtLocation(sourceFile);
  if (!moduleSymbol) throw new Error(`${path} is not a module`);
  return checker.getExportsOfModule(moduleSymbol);
}

/** Walks a value beside its type: the value has the method and path, the type has the response. */
function findEndpoints(
  checker: ts.TypeChecker,
  symbol: ts.Symbol,
  value: object,
  keys: string[] = [],
): EndpointDeclaration[] {
  if ('method' in value) return [{ endpoint: value as Endpoint, symbol, keys }];
  const type = checker.getTypeOfSymbol(symbol);
  return Object.entries(value).flatMap(([key, child]: [string, object]) => {
    const property = type.getProperty(key);
    return property ? findEndpoints(checker, property, child, [key, ...keys]) : [];
  });
}

function findJsonResultType(checker: ts.TypeChecker, endpoint: ts.Symbol): ts.Type | undefined {
  const endpointType = checker.getTypeOfSymbol(endpoint) as ts.TypeReference;
  const resultType = checker.getTypeArguments(endpointType).at(-1);
  const isJson =
    resultType &&
    resultType.flags & ts.TypeFlags.StructuredType &&
    resultType.getSymbol()?.name !== 'Uint8Array';
  return isJson ? resultType : undefined;
}

/** Reads what only the compiler knows about each `…Endpoints` export of the domain. */
export async function extractEndpointTypes(): Promise<{
  operations: Record<string, Operation>;
  schemas: Record<string, JsonSchema>;
}> {
  const paths = readdirSync(DOMAIN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(path) === 'endpoints.ts')
    .map((path) => join(DOMAIN_DIRECTORY, path))
    .sort();
  const program = ts.createProgram([ERRORS_PATH, ...paths], COMPILER_OPTIONS);
  const checker = program.getTypeChecker();
  const builder = new SchemaBuilder(checker);
  const operations: Record<string, Operation> = {};

  for (const path of paths) {
    const exportByName = (await import(pathToFileURL(path).href)) as Record<string, object>;
    const declarations = listExports(program, path)
      .filter(({ name }) => name.endsWith('Endpoints'))
      .flatMap((symbol) => findEndpoints(checker, symbol, exportByName[symbol.name] ?? {}));
    for (const { endpoint, symbol, keys } of declarations) {
      const resultType = findJsonResultType(checker, symbol);
      operations[`${endpoint.method} ${endpoint.path}`] = {
        operationId: camelCase(keys.join(' ')),
        tag: basename(dirname(path)),
        description: builder.getDescription(symbol),
        response: resultType && builder.buildSchema(resultType),
      };
    }
  }
  for (const symbol of listExports(program, ERRORS_PATH)) {
    if (symbol.name === 'ErrorBody') builder.buildSchema(checker.getDeclaredTypeOfSymbol(symbol));
  }
  return { operations, schemas: builder.components };
}
