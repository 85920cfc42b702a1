import * as contract from '@chatpace/contract';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../backend/package.json';
import { schemaOf } from '../../backend/src/api/serve';

const { api, ById, LIMITS, ProblemAnswer } = contract;

const schemaRegistry = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries(contract)) {
  if (schema instanceof z.ZodObject || schema instanceof z.ZodEnum) schemaRegistry.add(schema, { id });
}
// Path parameters are listed one by one, and can't be a reference.
schemaRegistry.remove(ById);

/** Leaves out what Zod adds to every id, moment, integer and answer. */
function override({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

/** Each name is given an input and an output schema, and most use only one. */
function usedIn(part: unknown, schemas: Record<string, unknown>): string[] {
  const names = JSON.stringify(part).match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
  return [...new Set(names)].flatMap((name) => [name, ...usedIn(schemas[name], schemas)]);
}

const upload = {
  consumes: ['multipart/form-data'],
  body: z.object({ photo: z.file().max(LIMITS.photoBytes).describe('A JPEG, PNG, WebP or GIF') }),
};
const download = {
  operationId: 'getPhoto',
  summary: 'A photo, for those who may see its message or its owner',
  params: ById,
  response: { 200: { content: { 'image/jpeg': { schema: z.file() } } }, default: ProblemAnswer },
};

export async function openApi() {
  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  const fromZod = { schemaRegistry, zodToJsonConfig: { override } };
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chatpace', version, description: 'Made by `npm run docs:api`. See api.md for the socket.' },
      security: [{ session: [] }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform(fromZod),
    transformObject(made) {
      const document = createJsonSchemaTransformObject(fromZod)(made);
      const { schemas = {} } = ('components' in document && document.components) || {};
      const used = usedIn(document.paths, schemas);
      for (const name of Object.keys(schemas)) if (!used.includes(name)) delete schemas[name];
      return document;
    },
  });

  const handler = () => null;
  for (const [operationId, endpoint] of Object.entries(api)) {
    const schema = { operationId, ...schemaOf(endpoint), ...(endpoint === api.uploadPhoto && upload) };
    app.route({ method: endpoint.method, url: endpoint.path, schema, handler });
  }
  await app.get(api.uploadPhoto.path, { schema: download }, handler).ready();
  return JSON.stringify(app.swagger());
}
