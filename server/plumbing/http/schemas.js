import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { problemsByField } from '#domain/input/fields.js';
import { invalid, notFound } from '../errors.js';
import { errorShape } from './shapes.js';

const WITH_TOKEN = { token: [] };
const SECURITY_OF_ACCESS = { public: [], guests: [{}, WITH_TOKEN], members: [WITH_TOKEN] };

const { version } = createRequire(import.meta.url)('../../../package.json');

const noFields = z.strictObject({});

function refusalFor(httpPart, issues) {
  // Ids are opaque, so a malformed one is just one that does not exist.
  if (httpPart === 'params') return notFound('item');
  const { '': wholeInput, ...fields } = problemsByField(issues);
  return invalid(wholeInput ? { body: 'Send a JSON object', ...fields } : fields);
}

const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: refusalFor(httpPart, error.issues) } : { value: data };
  };

const checkNoFields = validatorCompiler({ schema: noFields, httpPart: 'body' });

/** Many clients label a request as JSON even when it has no body. */
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** The library calls every body required, but here a missing one is read as `{}`. */
function markOptionalBodies({ openapiObject }) {
  for (const { requestBody } of Object.values(openapiObject.paths).flatMap(Object.values)) {
    const schema = requestBody?.content['application/json']?.schema;
    if (schema?.type === 'object') requestBody.required = schema.required?.length > 0;
  }
  return openapiObject;
}

/** Checks requests and trims responses with each route's zod schemas, and publishes them. */
export async function enforceSchemas(app) {
  acceptEmptyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('preValidation', (request, reply, done) => {
    const isUnasked = request.body !== undefined && !request.routeOptions.schema?.body;
    done(isUnasked && !request.is404 ? checkNoFields(request.body).error : undefined);
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chaabi', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          // An upload is streamed, so its route has no body schema for the description to show.
          ...(document.schema?.consumes && { body: z.object({ file: z.file() }) }),
          security: SECURITY_OF_ACCESS[document.route.config?.access ?? 'members'],
          response: { ...document.schema?.response, default: errorShape },
        },
      }),
    transformObject: markOptionalBodies,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description of the API' } },
    () => app.swagger(),
  );
}
