import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const options = new DocumentBuilder()
    .setTitle('Tickback API')
    .setVersion('1.0.0')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  const document = SwaggerModule.createDocument(app, options, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  // No route references the change payload schemas, because they are validated per change.
  const schemas = { ...getNamedSchemas(), ...document.components?.schemas };
  return { ...document, components: { ...document.components, schemas } };
}

function getNamedSchemas(): Record<string, object> {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    target: 'openapi-3.0',
    io: 'input',
    uri: (id) => `#/components/schemas/${id}`,
  });
  // OpenAPI 3.0 has no $id keyword.
  for (const schema of Object.values(schemas)) delete schema.$id;
  return schemas;
}
