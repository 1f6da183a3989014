import { partition, sortBy } from 'es-toolkit/array';
import ts from 'typescript';

export type JsonSchema = Record<string, unknown>;

const SCHEMA_BY_TYPE_FLAGS: [ts.TypeFlags, JsonSchema][] = [
  [ts.TypeFlags.StringLike, { type: 'string' }],
  [ts.TypeFlags.NumberLike, { type: 'number' }],
  [ts.TypeFlags.BooleanLike, { type: 'boolean' }],
  [ts.TypeFlags.Null, { type: 'null' }],
  [ts.TypeFlags.Unknown, {}],
];

/** Returns the name of an interface or a type alias that has no type parameters. */
function getDeclaredName(type: ts.Type): string | undefined {
  if (type.aliasSymbol) return type.aliasTypeArguments ? undefined : type.aliasSymbol.name;
  return type.isClassOrInterface() ? type.symbol.name : undefined;
}

/** `Timestamp` is an alias of `string`, so only the declaration's source text still names it. */
function isTimestampProperty(property: ts.Symbol): boolean {
  return /: Timestamp( \| null)?;?$/.test(property.declarations?.[0]?.getText() ?? '');
}

/**
 * Converts resolved types, which include those that only inference names, to JSON Schema. Members
 * are sorted, because the checker's order depends on which types it happened to resolve first.
 */
export class SchemaBuilder {
  /** The schemas that `$ref`s point to, by type name. */
  readonly components: Record<string, JsonSchema> = {};
  private readonly typeByName = new Map<string, ts.Type>();

  constructor(private readonly checker: ts.TypeChecker) {}

  buildSchema(type: ts.Type): JsonSchema {
    const name = getDeclaredName(type);
    if (name === undefined) return this.buildInlineSchema(type);
    if (!this.typeByName.has(name)) {
      this.typeByName.set(name, type);
      this.components[name] = {
        description: this.getDescription(type.aliasSymbol ?? type.symbol),
        ...this.buildInlineSchema(type),
      };
    }
    if (this.typeByName.get(name) !== type) throw new Error(`Two API types are named ${name}`);
    return { $ref: `#/components/schemas/${name}` };
  }

  getDescription(symbol: ts.Symbol): string | undefined {
    return ts.displayPartsToString(symbol.getDocumentationComment(this.checker)) || undefined;
  }

  private buildInlineSchema(type: ts.Type): JsonSchema {
    if (type.isStringLiteral()) return { type: 'string', enum: [type.value] };
    const primitive = SCHEMA_BY_TYPE_FLAGS.find(([flags]) => type.flags & flags);
    if (primitive) return primitive[1];
    if (type.isUnion()) return this.buildUnionSchema(type);
    const itemType = this.checker.isArrayLikeType(type) && type.getNumberIndexType();
    if (itemType) return { type: 'array', items: this.buildSchema(itemType) };
    if (type.flags & ts.TypeFlags.StructuredType) return this.buildObjectSchema(type);
    throw new Error(`Type ${this.checker.typeToString(type)} has no JSON Schema`);
  }

  private buildUnionSchema(union: ts.UnionType): JsonSchema {
    // JSON omits `undefined`. The checker splits `boolean`, for which `true` stands in here.
    const members = union.types.filter(
      (type) =>
        !(type.flags & ts.TypeFlags.Undefined) && this.checker.typeToString(type) !== 'false',
    );
    const [literals, otherMembers] = partition(members, (type) => type.isStringLiteral());
    const schemas = otherMembers.map((type) => this.buildSchema(type));
    if (literals.length > 0) {
      schemas.push({ type: 'string', enum: literals.map(({ value }) => value).sort() });
    }
    if (schemas.length === 1) return { ...schemas[0] };
    return { anyOf: sortBy(schemas, [(schema) => JSON.stringify(schema)]) };
  }

  private buildObjectSchema(type: ts.Type): JsonSchema {
    const valueType = type.getStringIndexType();
    if (valueType) {
      const isEmpty = valueType.flags & ts.TypeFlags.Never;
      return {
        type: 'object',
        additionalProperties: isEmpty ? false : this.buildSchema(valueType),
      };
    }
    const properties: Record<string, JsonSchema> = {};
    const required: string[] = [];
    for (const property of sortBy(type.getProperties(), ['name'])) {
      properties[property.name] = {
        description: this.getDescription(property),
        ...this.buildSchema(this.checker.getTypeOfSymbol(property)),
        format: isTimestampProperty(property) ? 'date-time' : undefined,
      };
      if (!(property.flags & ts.SymbolFlags.Optional)) required.push(property.name);
    }
    return { type: 'object', properties, required };
  }
}
