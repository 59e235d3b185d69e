import { readFile } from 'node:fs/promises';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { makeCall, officeWithRoutes, soundCalls } from '../support/routes.js';

const api = parse(await readFile(new URL('../../docs/openapi.yaml', import.meta.url), 'utf8'));
const ajv = addFormats(new Ajv({ allErrors: true, allowUnionTypes: true }));

/** Rebuilds a tree from its leaves up, passing each object through `change`. */
function mapObjects(node, change) {
  if (Array.isArray(node)) return node.map((item) => mapObjects(item, change));
  if (!node || typeof node !== 'object') return node;
  return change(
    Object.fromEntries(
      Object.entries(node).map(([key, value]) => [key, mapObjects(value, change)]),
    ),
  );
}

const spelledOut = (tree) =>
  mapObjects(tree, ({ $ref, ...rest }) => {
    const target = $ref
      ?.split('/')
      .slice(1)
      .reduce((node, key) => node[key], api);
    if ($ref && !target) throw new Error(`${$ref} names nothing`);
    return { ...spelledOut(target), ...rest };
  });

/** An answer holds no field that is not described, and every one that is not marked "Only". */
const exactly = (schema) =>
  mapObjects(schema, ({ allOf, ...node }) => {
    const properties = allOf
      ? Object.assign({}, ...allOf.map((part) => part.properties))
      : node.properties;
    if (!properties) return node;
    const required = Object.keys(properties).filter(
      (name) => !properties[name].description?.startsWith('Only'),
    );
    return { ...node, type: 'object', properties, required, additionalProperties: false };
  });

const operations = new Map(
  Object.entries(spelledOut(api.paths)).flatMap(([path, { parameters, ...methods }]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      operation,
    ]),
  ),
);

const misfits = (schema, value) => (ajv.validate(schema, value) ? [] : ajv.errors);

test('the OpenAPI file has every route and no other, and says which need no token', async () => {
  const { routes, visitor } = await officeWithRoutes();
  expect([...operations.keys()].sort()).toEqual([...routes.keys()].sort());

  for (const [route, { security, responses }] of operations) {
    const { status, body } = await makeCall(route, { as: visitor });
    expect(body.code === 'no_session', route).toBe(!security);
    if (status >= 400)
      expect(misfits(exactly(responses.default.content['application/json'].schema), body)).toEqual(
        [],
      );
  }
});

test('a real call of each route, and its answer, are as the file describes', async () => {
  for (const [route, prepare] of soundCalls(await officeWithRoutes())) {
    const { requestBody, responses } = operations.get(route);
    const call = await prepare();
    const { status, headers, body } = await makeCall(route, call);
    const described = responses[status]?.content[headers['content-type'].split(';')[0]];

    expect(described, `${route} answered ${status} ${body?.message}`).toBeDefined();
    if (body) expect.soft(misfits(exactly(described.schema), body), route).toEqual([]);
    if (call.body && !call.file)
      expect
        .soft(misfits(requestBody.content['application/json'].schema, call.body), route)
        .toEqual([]);
  }
});
