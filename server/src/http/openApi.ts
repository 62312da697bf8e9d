import swagger from '@fastify/swagger';
import { refusalSchema } from '@noriba/contract/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './types';

const UNDESCRIBED_SUCCESS = { '2xx': z.unknown().describe('Success') };
const REFUSALS = { '4xx': refusalSchema.describe('A refusal, with a message fit to show a rider') };

/** Collects the routes' schemas into the document that `api.swagger()` gives. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Noriba', version: '1.0.0' },
      components: {
        securitySchemes: {
          device: { type: 'http', scheme: 'bearer', description: "The device's installId" },
          operator: { type: 'http', scheme: 'bearer', description: 'The OPERATOR_TOKEN setting' },
        },
      },
    },
    transform(route) {
      const response = { ...(route.schema?.response ?? UNDESCRIBED_SUCCESS), ...REFUSALS };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
}
